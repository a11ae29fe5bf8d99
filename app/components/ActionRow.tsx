import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {SettingRow, type SettingRowProps} from './SettingRow';
import {Touchable} from './Touchable';

interface Props extends SettingRowProps {
  onPress: () => void;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ActionRow({onPress, hasChevron, isDisabled, ...rowProps}: Props): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onPress()}>
      <SettingRow accessory={hasChevron && <Icon name="chevron-right" />} {...rowProps} />
    </Touchable>
  );
}

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {rowStyles} from '../../components/rowStyles';
import {Touchable} from '../../components/Touchable';

interface Props {
  name: string;
  licence: string;
  onPress: () => void;
}

export function LicenceRow({name, licence, onPress}: Props): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={name}
      accessibilityHint={licence}
      onPress={onPress}
      style={rowStyles.row}>
      <View style={rowStyles.texts}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {licence}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

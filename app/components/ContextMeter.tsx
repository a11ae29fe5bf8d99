import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {type ContextUsage, isContextAlmostFull} from '../domain/contextUsage';
import {MAX_COMPACT_FONT_SCALE} from '../theme/tokens';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

interface Props {
  label: string;
  usage: ContextUsage;
  barStyle?: StyleProp<ViewStyle>;
}

/** A bar and its token counts, for the parent to lay out. */
export function ContextMeter({label, usage, barStyle}: Props): ReactElement {
  const {t} = useTranslation();
  const {usedTokenCount, tokenLimit} = usage;
  return (
    <>
      <ProgressBar
        label={label}
        fraction={usedTokenCount / tokenLimit}
        color={isContextAlmostFull(usage) ? 'warningAccent' : 'accent'}
        style={barStyle}
      />
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('chat.meter.value', {usedTokenCount, tokenLimit})}
      </AppText>
    </>
  );
}

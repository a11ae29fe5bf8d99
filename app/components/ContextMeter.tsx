import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {type ContextUsage, isContextAlmostFull} from '../domain/contextUsage';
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
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
        {t('chat.meter.value', {usedTokenCount, tokenLimit})}
      </AppText>
    </>
  );
}

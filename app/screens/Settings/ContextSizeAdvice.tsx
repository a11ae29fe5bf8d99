import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {estimateMemory, fitsInMemory, suggestContextSize} from '../../domain/memory';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectActiveModel} from '../../redux/selectors/modelSelectors';
import {changeSettings} from '../../redux/thunks/settingsThunks';
import {SPACING} from '../../theme/tokens';
import {SliderWarning} from './SliderWarning';

/** Relates contextSize to the active model and to the device's memory. */
export function ContextSizeAdvice({contextSize}: {contextSize: number}): ReactElement {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const dispatch = useAppDispatch();
  const model = useAppSelector(selectActiveModel);
  const totalMemoryBytes = useAppSelector(state => state.session.totalMemoryBytes);
  if (!model) {
    return (
      <AppText variant="footnote" color="secondaryText">
        {t('settings.contextSize.description')}
      </AppText>
    );
  }

  const suggestedSize = suggestContextSize(model, totalMemoryBytes);
  const isTooLarge = !fitsInMemory(model, contextSize, totalMemoryBytes);
  const memory = formatBytes(estimateMemory(model, {contextSize}));
  return (
    <>
      <AppText variant="footnote" color="secondaryText">
        {t('settings.contextSize.description')}{' '}
        {t('settings.contextSize.suggestion', {
          trainedSize: model.metadata.trainedContext,
          suggestedSize,
        })}
      </AppText>
      {isTooLarge && (
        <SliderWarning color="error" text={t('settings.contextSize.tooLarge', {memory})} />
      )}
      {isTooLarge && suggestedSize < contextSize && (
        <Button
          label={t('settings.contextSize.useSuggestion', {suggestedSize})}
          variant="tinted"
          isCompact
          onPress={() => dispatch(changeSettings({contextSize: suggestedSize}))}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({button: {marginTop: SPACING.md}});

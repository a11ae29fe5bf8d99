import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {SliderRow} from '../../components/SliderRow';
import {CONTEXT_SIZES, MIN_CONTEXT_SIZE, STANDARD_CONTEXT_SIZE} from '../../domain/settings';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {changeSettings} from '../../redux/thunks/settingsThunks';
import {ContextSizeAdvice} from './ContextSizeAdvice';

/** The sizes are unevenly spaced, so the slider's value is an index into CONTEXT_SIZES. */
const INDEX_RANGE = {min: 0, max: CONTEXT_SIZES.length - 1, step: 1};

function getContextSize(index: number): number {
  return CONTEXT_SIZES[Math.round(index)] ?? MIN_CONTEXT_SIZE;
}

export function ContextSizeRow(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const dispatch = useAppDispatch();
  const contextSize = useAppSelector(state => state.settings.contextSize);
  return (
    <SliderRow
      icon="memory"
      title={t('settings.contextSize.title')}
      value={CONTEXT_SIZES.indexOf(contextSize)}
      range={INDEX_RANGE}
      onChange={index => dispatch(changeSettings({contextSize: getContextSize(index)}))}
      formatValue={index => formatNumber(getContextSize(index))}
      renderBadge={index =>
        getContextSize(index) > STANDARD_CONTEXT_SIZE && (
          <Badge label={t('settings.contextSize.experimental')} tone="warning" />
        )
      }
      renderFooter={index => <ContextSizeAdvice contextSize={getContextSize(index)} />}
    />
  );
}

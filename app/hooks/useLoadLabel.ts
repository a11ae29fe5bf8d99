import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../redux/hooks';
import {useFormatters} from './useFormatters';

/** Describes the copy or load of the model while one runs. */
export function useLoadLabel(): string | null {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const status = useAppSelector(state => state.engine.status);
  if (status.kind === 'loading') {
    return t('chat.wait.loading', {percent: formatPercent(status.fraction)});
  }
  return status.kind === 'copying' ? t('chat.wait.copying') : null;
}

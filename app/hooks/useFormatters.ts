import {FORMATTERS, type Formatters} from '../i18n/formatters';
import {useAppSelector} from '../redux/hooks';
import {selectInterfaceLanguage} from '../redux/selectors/settingsSelectors';

export function useFormatters(): Formatters {
  return FORMATTERS[useAppSelector(selectInterfaceLanguage)];
}

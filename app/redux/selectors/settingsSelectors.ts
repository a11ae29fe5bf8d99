import type {Language} from '../../domain/language';
import type {RootState} from '../types';

export function selectInterfaceLanguage({settings, session}: RootState): Language {
  return settings.language === 'system' ? session.deviceLanguage : settings.language;
}

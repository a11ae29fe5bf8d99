import {type ReactElement, type ReactNode, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../i18n/createI18n';
import {useAppSelector} from '../redux/hooks';
import {selectInterfaceLanguage} from '../redux/selectors/settingsSelectors';
import {ThemeProvider} from '../theme/ThemeContext';

/** Applies the language and theme settings. */
export function PreferencesProvider({children}: {children: ReactNode}): ReactElement {
  const language = useAppSelector(selectInterfaceLanguage);
  const themeMode = useAppSelector(state => state.settings.themeMode);
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode={themeMode}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

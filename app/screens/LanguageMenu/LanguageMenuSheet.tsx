import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {SettingRow} from '../../components/SettingRow';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {LANGUAGES} from '../../domain/language';
import type {Settings} from '../../domain/settings';
import {useDismiss} from '../../hooks/useDismiss';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {changeSettings} from '../../redux/thunks/settingsThunks';

const OPTIONS: Settings['language'][] = ['system', ...LANGUAGES];

export function LanguageMenuSheet(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const selectedOption = useAppSelector(state => state.settings.language);

  function chooseLanguage(language: Settings['language']): void {
    dispatch(changeSettings({language}));
    dismiss();
  }

  return (
    <Sheet title={t('settings.language.title')} description={t('settings.language.description')}>
      <Card>
        {OPTIONS.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-label={t(`settings.language.${option}`)}
            aria-checked={option === selectedOption}
            onPress={() => chooseLanguage(option)}>
            <SettingRow
              icon={option === 'system' ? 'cellphone' : 'translate'}
              title={t(`settings.language.${option}`)}
              accessory={option === selectedOption && <Icon name="check" color="primaryText" />}
            />
          </Touchable>
        ))}
      </Card>
    </Sheet>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingRow} from './SettingRow';

export function MistakesNoticeRow(): ReactElement {
  const {t} = useTranslation();
  return (
    <SettingRow
      icon="alert-outline"
      tone="warning"
      title={t('about.mistakes.title')}
      description={t('about.mistakes.description')}
    />
  );
}

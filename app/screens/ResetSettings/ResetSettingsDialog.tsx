import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {useDismiss} from '../../hooks/useDismiss';
import {useAppDispatch} from '../../redux/hooks';
import {resetSettings} from '../../redux/thunks/settingsThunks';

export function ResetSettingsDialog(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();

  function confirmReset(): void {
    dispatch(resetSettings());
    dismiss();
  }

  return (
    <Dialog
      icon="restore"
      title={t('settings.reset.title')}
      description={t('settings.reset.description')}
      confirmLabel={t('settings.reset.confirm')}
      isDestructive
      onConfirm={confirmReset}
    />
  );
}

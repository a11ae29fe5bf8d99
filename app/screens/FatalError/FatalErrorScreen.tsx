import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {StateView} from '../../components/StateView';
import type {StartupFailure} from '../../redux/slices/sessionSlice';

interface Props {
  cause: StartupFailure | 'renderError';
  onRetry: () => void;
}

export function FatalErrorScreen({cause, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <StateView
        icon={cause === 'renderError' ? 'alert-circle-outline' : 'database-alert-outline'}
        tone="error"
        title={t(`common.${cause}.title`)}
        description={t(`common.${cause}.description`)}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateView>
    </Screen>
  );
}

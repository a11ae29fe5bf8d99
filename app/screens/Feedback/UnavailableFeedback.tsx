import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import {useDismiss} from '../../hooks/useDismiss';

const ICONS = {empty: 'message-outline', notConfigured: 'message-off-outline'} as const;

export function UnavailableFeedback({cause}: {cause: keyof typeof ICONS}): ReactElement {
  const {t} = useTranslation();
  const dismiss = useDismiss();
  return (
    <StateView
      icon={ICONS[cause]}
      title={t(`feedback.${cause}.title`)}
      description={t(`feedback.${cause}.description`)}>
      <Button label={t('feedback.backToChat')} onPress={dismiss} />
    </StateView>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useAppSelector} from '../../redux/hooks';
import {selectEngineUnavailableReason} from '../../redux/selectors/chatViewSelectors';

/** Says why a summary cannot start, or why the previous run failed. */
export function SummaryNotice(): ReactElement | null {
  const {t} = useTranslation();
  const reason = useAppSelector(selectEngineUnavailableReason);
  const cause = useAppSelector(({summary: {run}}) => (run.status === 'failed' ? run.cause : null));
  if (reason) {
    return (
      <Banner
        icon={reason === 'busy' ? 'timer-sand' : 'alert-circle-outline'}
        title={t(`summary.unavailable.${reason}.title`)}
        description={t(`summary.unavailable.${reason}.description`)}
      />
    );
  }
  return (
    cause && (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        title={t(`summary.failed.${cause}.title`)}
        description={t(`summary.failed.${cause}.description`)}
      />
    )
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import type {SummaryRange} from '../../domain/summary/planSummary';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectLoadFailure} from '../../redux/selectors/engineSelectors';
import {generateSummary} from '../../redux/thunks/summaryThunks';
import type {RootState} from '../../redux/types';

function selectUnavailableReason(state: RootState): 'busy' | 'notLoaded' | null {
  if (state.generation.active) {
    return 'busy';
  }
  return selectLoadFailure(state) ? 'notLoaded' : null;
}

/** The start button, with the reason that it is disabled or that the previous run failed. */
export function StartControls({range}: {range: SummaryRange}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const reason = useAppSelector(selectUnavailableReason);
  const cause = useAppSelector(({summary: {run}}) => (run.status === 'failed' ? run.cause : null));
  return (
    <>
      {reason && (
        <Banner
          icon={reason === 'busy' ? 'timer-sand' : 'alert-circle-outline'}
          title={t(`summary.unavailable.${reason}.title`)}
          description={t(`summary.unavailable.${reason}.description`)}
        />
      )}
      {cause && !reason && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          title={t(`summary.failed.${cause}.title`)}
          description={t(`summary.failed.${cause}.description`)}
        />
      )}
      <Button
        label={t(cause ? 'common.retry' : 'summary.summarise')}
        isDisabled={reason !== null}
        onPress={() => dispatch(generateSummary(range))}
      />
    </>
  );
}

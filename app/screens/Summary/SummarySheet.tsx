import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useChatItem} from '../../hooks/useChatItem';
import {useDismiss} from '../../hooks/useDismiss';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {discardSummary} from '../../redux/thunks/summaryThunks';
import {ProposalButtons, ProposalView} from './ProposalView';
import {RunProgress} from './RunProgress';
import {StartControls} from './StartControls';
import {SummaryOptions} from './SummaryOptions';
import {useSummaryPlan} from './useSummaryPlan';

export function SummarySheet({route}: ScreenProps<'Summary'>): ReactElement | null {
  const {conversationId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const openConversationId = useChatItem(state => state.chat.conversationId);
  const isGenerating = useAppSelector(state => state.generation.active?.request.kind === 'summary');
  const proposal = useAppSelector(({summary: {run}}) =>
    run.status === 'finished' ? run.proposal : null,
  );
  const plan = useSummaryPlan(conversationId);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  useEffect(
    () => () => {
      dispatch(discardSummary());
    },
    [dispatch],
  );

  if (openConversationId !== conversationId) {
    return null;
  }
  const texts = {title: t('summary.title'), description: t('summary.description')};
  if (proposal) {
    return (
      <Sheet {...texts} footer={<ProposalButtons />}>
        <ProposalView proposal={proposal} />
      </Sheet>
    );
  }

  const rangeIndex = chosenIndex ?? plan?.defaultIndex ?? 0;
  const range = plan?.ranges[rangeIndex];
  if (!plan || !range) {
    return (
      <Sheet
        {...texts}
        footer={<Button label={t('summary.backToChat')} variant="card" onPress={dismiss} />}>
        {plan && (
          <Banner
            icon="information-outline"
            tone="primary"
            title={t('summary.unavailable.tooShort.title')}
            description={t('summary.unavailable.tooShort.description')}
          />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet {...texts} footer={isGenerating ? <RunProgress /> : <StartControls range={range} />}>
      <SummaryOptions
        plan={plan}
        rangeIndex={rangeIndex}
        onRangeChange={setChosenIndex}
        isGenerating={isGenerating}
      />
    </Sheet>
  );
}

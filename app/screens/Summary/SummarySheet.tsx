import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Sheet} from '../../components/Sheet';
import {useChatItem} from '../../hooks/useChatItem';
import {useDismiss} from '../../hooks/useDismiss';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectEngineUnavailableReason} from '../../redux/selectors/chatViewSelectors';
import {applySummary, discardSummary, generateSummary} from '../../redux/thunks/summaryThunks';
import type {SummaryProposal} from '../../services/inference/proposeSummary';
import {ProposalView} from './ProposalView';
import {RunProgress} from './RunProgress';
import {SummaryNotice} from './SummaryNotice';
import {SummaryOptions} from './SummaryOptions';
import {useSummaryPlan} from './useSummaryPlan';

function SummaryLayout(props: {footer: ReactNode; children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  return <Sheet title={t('summary.title')} description={t('summary.description')} {...props} />;
}

/** Closing the sheet cancels a running summary and discards a finished one. */
export function SummarySheet({route}: ScreenProps<'Summary'>): ReactElement | null {
  const {conversationId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const openConversationId = useChatItem(state => state.chat.conversationId);
  const isGenerating = useAppSelector(state => state.generation.active?.request.kind === 'summary');
  const canStart = useAppSelector(state => selectEngineUnavailableReason(state) === null);
  const plan = useSummaryPlan(conversationId);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  // Storing a proposal removes it from the store before the sheet has closed.
  const [confirmedProposal, setConfirmedProposal] = useState<SummaryProposal | null>(null);
  const proposal = useAppSelector(({summary: {run}}) =>
    run.status === 'finished' ? run.proposal : confirmedProposal,
  );

  useEffect(
    () => () => {
      dispatch(discardSummary());
    },
    [dispatch],
  );

  async function confirmProposal(): Promise<void> {
    setConfirmedProposal(proposal);
    if (applySummary.fulfilled.match(await dispatch(applySummary()))) {
      dismiss();
    } else {
      setConfirmedProposal(null);
    }
  }

  if (openConversationId !== conversationId) {
    return null;
  }
  if (proposal) {
    const buttons = (
      <ButtonRow>
        <Button label={t('summary.discard')} variant="card" onPress={dismiss} />
        <Button
          label={t('summary.apply')}
          isDisabled={confirmedProposal !== null}
          onPress={confirmProposal}
        />
      </ButtonRow>
    );
    return (
      <SummaryLayout footer={buttons}>
        <ProposalView proposal={proposal} />
      </SummaryLayout>
    );
  }

  const rangeIndex = chosenIndex ?? plan?.defaultIndex ?? 0;
  const range = plan?.ranges[rangeIndex];
  if (!plan || !range) {
    return (
      <SummaryLayout
        footer={<Button label={t('summary.backToChat')} variant="card" onPress={dismiss} />}>
        {plan && (
          <Banner
            icon="information-outline"
            tone="primary"
            title={t('summary.unavailable.tooShort.title')}
            description={t('summary.unavailable.tooShort.description')}
          />
        )}
      </SummaryLayout>
    );
  }

  const startButton = (
    <Button
      label={t('summary.summarise')}
      isDisabled={!canStart}
      onPress={() => dispatch(generateSummary(range))}
    />
  );
  return (
    <SummaryLayout footer={isGenerating ? <RunProgress /> : startButton}>
      {!isGenerating && <SummaryNotice />}
      <SummaryOptions
        plan={plan}
        rangeIndex={rangeIndex}
        onRangeChange={setChosenIndex}
        isGenerating={isGenerating}
      />
    </SummaryLayout>
  );
}

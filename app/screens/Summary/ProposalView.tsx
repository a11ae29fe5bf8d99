import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {ContextMeter} from '../../components/ContextMeter';
import type {ContextUsage} from '../../domain/contextUsage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDismiss} from '../../hooks/useDismiss';
import {useMessageTextStyle} from '../../hooks/useMessageTextStyle';
import {useAppDispatch} from '../../redux/hooks';
import {applySummary} from '../../redux/thunks/summaryThunks';
import type {SummaryProposal} from '../../services/inference/proposeSummary';
import {SPACING} from '../../theme/tokens';
import {SummaryPanel} from './SummaryPanel';

function UsageCard({label, usage}: {label: string; usage: ContextUsage}): ReactElement {
  return (
    <Card style={styles.usageCard}>
      <View style={styles.usage}>
        <AppText variant="smallStrong" style={styles.usageLabel}>
          {label}
        </AppText>
        <ContextMeter label={label} usage={usage} />
      </View>
    </Card>
  );
}

export function ProposalView({proposal}: {proposal: SummaryProposal}): ReactElement {
  const {t} = useTranslation();
  const textStyle = useMessageTextStyle();
  useAnnouncement(t('summary.finished'));
  return (
    <>
      <View style={styles.comparison}>
        <UsageCard label={t('summary.before')} usage={proposal.usageBefore} />
        <UsageCard label={t('summary.after')} usage={proposal.usageAfter} />
      </View>
      <SummaryPanel title={t('summary.finished')}>
        <AppText style={textStyle}>{proposal.content}</AppText>
      </SummaryPanel>
    </>
  );
}

export function ProposalButtons(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const [isSaving, setIsSaving] = useState(false);

  async function confirmProposal(): Promise<void> {
    setIsSaving(true);
    if (applySummary.fulfilled.match(await dispatch(applySummary()))) {
      dismiss();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <ButtonRow>
      <Button label={t('summary.discard')} variant="card" onPress={dismiss} />
      <Button label={t('summary.apply')} isDisabled={isSaving} onPress={confirmProposal} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  comparison: {flexDirection: 'row', gap: SPACING.md},
  usageCard: {flex: 1},
  usage: {flexGrow: 1, gap: SPACING.sm, padding: SPACING.md},
  usageLabel: {flexGrow: 1},
});

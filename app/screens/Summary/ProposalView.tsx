import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ContextMeter} from '../../components/ContextMeter';
import type {ContextUsage} from '../../domain/contextUsage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMessageTextStyle} from '../../hooks/useMessageTextStyle';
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

const styles = StyleSheet.create({
  comparison: {flexDirection: 'row', gap: SPACING.md},
  usageCard: {flex: 1},
  usage: {flexGrow: 1, gap: SPACING.sm, padding: SPACING.md},
  usageLabel: {flexGrow: 1},
});

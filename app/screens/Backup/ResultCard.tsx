import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/Icon';
import {MAX_BACKUP_BYTES, MAX_CONVERSATION_BYTES} from '../../domain/backup/backupFormat';
import type {RestoreOutcome, RestoreReport} from '../../domain/backup/restoreRules';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatters} from '../../hooks/useFormatters';
import type {BackupFailure, BackupResult} from '../../redux/slices/backupSlice';
import type {Tone} from '../../theme/colors';
import {StatusCard} from './StatusCard';

const APPEARANCES: Record<BackupResult['kind'], {icon: IconName; tone: Tone}> = {
  saved: {icon: 'check', tone: 'success'},
  restored: {icon: 'check', tone: 'success'},
  partlyRestored: {icon: 'alert-outline', tone: 'warning'},
  notSaved: {icon: 'alert-circle-outline', tone: 'error'},
  notRestored: {icon: 'file-alert-outline', tone: 'error'},
};

const REPORTED_OUTCOMES: RestoreOutcome[] = ['added', 'copied', 'skipped'];

function describeReport(report: RestoreReport, t: TFunction): string[] {
  const sentences = REPORTED_OUTCOMES.filter(outcome => report[outcome] > 0).map(outcome =>
    t(`backup.report.${outcome}`, {count: report[outcome]}),
  );
  return sentences.length > 0 ? sentences : [t('backup.report.empty')];
}

export function ResultCard({result}: {result: BackupResult}): ReactElement {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();

  function describeFailure(failure: BackupFailure): string {
    return t(`backup.failures.${failure}`, {
      maxSize: formatBytes(MAX_BACKUP_BYTES),
      maxChatSize: formatBytes(MAX_CONVERSATION_BYTES),
    });
  }

  function describeResult(): string[] {
    switch (result.kind) {
      case 'saved':
        return [
          t('backup.saved', {count: result.conversationCount, size: formatBytes(result.sizeBytes)}),
        ];
      case 'restored':
        return describeReport(result.report, t);
      case 'partlyRestored':
        return [...describeReport(result.report, t), describeFailure(result.failure)];
      case 'notSaved':
      case 'notRestored':
        return [describeFailure(result.failure)];
    }
  }

  const title = t(`backup.results.${result.kind}`);
  const paragraphs = describeResult();
  useAnnouncement(`${title}. ${paragraphs.join(' ')}`);
  return <StatusCard {...APPEARANCES[result.kind]} title={title} paragraphs={paragraphs} />;
}

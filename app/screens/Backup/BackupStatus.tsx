import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ProgressBar} from '../../components/ProgressBar';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {SPACING} from '../../theme/tokens';
import {ResultCard} from './ResultCard';
import {StatusCard} from './StatusCard';

/** The introduction, the progress of the running operation, or the result of the last one. */
export function BackupStatus(): ReactElement {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const {progress, result} = useAppSelector(state => state.backup);

  if (result) {
    return <ResultCard result={result} />;
  }
  if (progress) {
    const title = t(`backup.phases.${progress.phase}`);
    return (
      <StatusCard
        icon="backup-restore"
        title={title}
        paragraphs={[formatPercent(progress.fraction)]}>
        <ProgressBar label={title} fraction={progress.fraction} style={styles.progressBar} />
      </StatusCard>
    );
  }
  return (
    <StatusCard
      icon="backup-restore"
      title={t('backup.introduction.title')}
      paragraphs={[t('backup.introduction.description')]}
    />
  );
}

const styles = StyleSheet.create({progressBar: {marginTop: SPACING.md}});

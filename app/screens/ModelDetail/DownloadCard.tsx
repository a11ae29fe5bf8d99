import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DownloadProgressBar} from '../../components/DownloadProgressBar';
import {SplitRow} from '../../components/SplitRow';
import type {Model} from '../../domain/model';
import {getDownloadedFraction, getRemainingBytes, isVerifying} from '../../domain/models/download';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {SPACING} from '../../theme/tokens';

function formatTimeLeft(t: TFunction, seconds: number): string {
  if (seconds < 60) {
    return t('models.download.secondsLeft');
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 90
    ? t('models.download.minutesLeft', {minutes})
    : t('models.download.hoursLeft', {hours: Math.round(minutes / 60)});
}

function getStatus(model: Model): 'downloading' | 'paused' | 'verifying' {
  if (model.state === 'paused') {
    return 'paused';
  }
  return isVerifying(model) ? 'verifying' : 'downloading';
}

export function DownloadCard({model}: {model: Model}): ReactElement {
  const {t} = useTranslation();
  const {formatBytes, formatPercent} = useFormatters();
  const bytesPerSecond = useAppSelector(state => state.models.bytesPerSecondById[model.id]);
  const status = getStatus(model);
  return (
    <Card>
      <View style={styles.content}>
        <SplitRow>
          <AppText variant="label">{t(`models.status.${status}`)}</AppText>
          <AppText variant="label" color={status === 'paused' ? 'secondaryText' : 'primaryText'}>
            {formatPercent(getDownloadedFraction(model))}
          </AppText>
        </SplitRow>
        <DownloadProgressBar model={model} />
        <SplitRow>
          <AppText variant="small" color="secondaryText">
            {t('models.download.amount', {
              downloaded: formatBytes(model.downloadedBytes),
              total: formatBytes(model.sizeBytes),
            })}
          </AppText>
          {status === 'downloading' && (
            <AppText variant="small" color="secondaryText">
              {bytesPerSecond
                ? formatTimeLeft(t, getRemainingBytes(model) / bytesPerSecond)
                : t('models.download.connecting')}
            </AppText>
          )}
        </SplitRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm, padding: SPACING.lg},
});

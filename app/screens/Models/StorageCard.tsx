import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {SplitRow} from '../../components/SplitRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectUsedBytes} from '../../redux/selectors/modelSelectors';
import {SPACING} from '../../theme/tokens';

export function StorageCard(): ReactElement {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const usedBytes = useAppSelector(selectUsedBytes);
  const freeBytes = useAppSelector(state => state.models.freeBytes);
  const usedFraction =
    freeBytes === null || usedBytes === 0 ? 0 : usedBytes / (usedBytes + freeBytes);
  return (
    <Card>
      <View style={styles.content}>
        <SplitRow>
          <AppText variant="label">
            {t('models.storage.used', {size: formatBytes(usedBytes)})}
          </AppText>
          {freeBytes !== null && (
            <AppText variant="small" color="secondaryText">
              {t('models.storage.free', {size: formatBytes(freeBytes)})}
            </AppText>
          )}
        </SplitRow>
        <ProgressBar label={t('models.storage.title')} fraction={usedFraction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg},
});

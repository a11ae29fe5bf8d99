import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SplitRow} from '../../components/SplitRow';
import type {Model} from '../../domain/model';
import {useFormatters} from '../../hooks/useFormatters';
import {FONTS, SPACING} from '../../theme/tokens';

function PropertyRow({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View style={styles.row}>
      <SplitRow>
        <AppText variant="small" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="small" style={styles.value}>
          {value}
        </AppText>
      </SplitRow>
    </View>
  );
}

export function ModelProperties({model}: {model: Model}): ReactElement {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const licence = model.metadata?.licence ?? null;
  const trainedContextText =
    model.trainedContext === null
      ? t('models.detail.knownAfterDownload')
      : t('models.detail.tokens', {tokenCount: model.trainedContext});
  return (
    <>
      <Card>
        <PropertyRow label={t('models.detail.fileName')} value={model.fileName} />
        <PropertyRow label={t('models.detail.size')} value={formatBytes(model.sizeBytes)} />
        <PropertyRow label={t('models.detail.quantisation')} value={model.quantisation} />
        <PropertyRow label={t('models.detail.trainedContext')} value={trainedContextText} />
        <PropertyRow
          label={t('models.detail.source')}
          value={t(`models.sources.${model.source}`)}
        />
        {licence !== null && <PropertyRow label={t('models.detail.licence')} value={licence} />}
      </Card>
      {model.source === 'bundled' && (
        <AppText variant="footnote" color="secondaryText" style={styles.note}>
          {t('models.detail.bundledNote')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  value: {flexShrink: 1, fontFamily: FONTS.medium},
  note: {marginHorizontal: SPACING.lg},
});

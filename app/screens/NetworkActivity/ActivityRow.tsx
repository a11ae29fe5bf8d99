import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {rowStyles} from '../../components/rowStyles';
import type {NetworkActivityEntry, NetworkFeature} from '../../domain/networkActivity';
import {useFormatters} from '../../hooks/useFormatters';
import {SPACING} from '../../theme/tokens';

const FEATURE_ICONS: Record<NetworkFeature, IconName> = {
  discovery: 'cloud-search-outline',
  download: 'tray-arrow-down',
  search: 'web',
  feedback: 'message-alert-outline',
};

export function ActivityRow({entry}: {entry: NetworkActivityEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {feature, host, startedAt} = entry;

  return (
    <View accessible style={rowStyles.row}>
      <IconTile icon={FEATURE_ICONS[feature]} />
      <View style={rowStyles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="label" style={styles.title}>
            {t(`online.activity.features.${feature}.title`)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatDate(startedAt, 'p')}
          </AppText>
        </View>
        <AppText variant="footnote">{t(`online.activity.features.${feature}.data`)}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {host}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm},
  title: {flexGrow: 1, flexShrink: 1},
});

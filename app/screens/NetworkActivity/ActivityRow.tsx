import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {SectionTitle} from '../../components/SectionTitle';
import type {NetworkActivityEntry, NetworkFeature} from '../../domain/networkActivity';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SPACING} from '../../theme/tokens';

const FEATURE_ICONS: Record<NetworkFeature, IconName> = {
  discovery: 'cloud-search-outline',
  download: 'tray-arrow-down',
  search: 'web',
  feedback: 'message-alert-outline',
};

/** The entries of one day form a section, which is drawn as one card. */
export interface ActivityItem {
  entry: NetworkActivityEntry;
  isSectionStart: boolean;
  isSectionEnd: boolean;
}

export function ActivityRow({entry, isSectionStart, isSectionEnd}: ActivityItem): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const styles = useStyles();
  const {feature, host, startedAt} = entry;

  function formatDay(): string {
    if (isToday(startedAt)) {
      return t('online.activity.today');
    }
    return isYesterday(startedAt) ? t('online.activity.yesterday') : formatDate(startedAt, 'PPP');
  }

  return (
    <>
      {isSectionStart && (
        <View style={styles.sectionTitle}>
          <SectionTitle title={formatDay()} />
        </View>
      )}
      <View
        accessible
        style={[
          styles.row,
          isSectionStart ? styles.firstRow : styles.laterRow,
          isSectionEnd && styles.lastRow,
        ]}>
        <IconTile icon={FEATURE_ICONS[feature]} />
        <View style={styles.texts}>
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
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  sectionTitle: {paddingVertical: SPACING.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.card,
  },
  firstRow: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  laterRow: {borderTopWidth: 1, borderTopColor: colors.border},
  lastRow: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
  texts: {flex: 1, gap: SPACING.xs / 2},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm},
  title: {flexGrow: 1, flexShrink: 1},
}));

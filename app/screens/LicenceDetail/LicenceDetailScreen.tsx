import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {ScrollScreen} from '../../components/ScrollScreen';
import {getLicenceNotice} from '../../domain/licences';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme/tokens';

export function LicenceDetailScreen({route}: ScreenProps<'LicenceDetail'>): ReactElement {
  const {t} = useTranslation();
  const {name, licence, paragraphs} = getLicenceNotice(route.params.packageName);
  const shownParagraphs =
    paragraphs.length > 0 ? paragraphs : [t('about.licences.noText', {licence})];
  return (
    <ScrollScreen title={t('about.licences.detailTitle')}>
      <Card>
        <View style={[styles.section, styles.heading]}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <Badge label={licence} tone="primary" />
        </View>
        <View style={styles.section}>
          {shownParagraphs.map((paragraph, index) => (
            <AppText key={index} variant="small" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.md, padding: SPACING.lg},
  heading: {alignItems: 'flex-start', gap: SPACING.sm},
});

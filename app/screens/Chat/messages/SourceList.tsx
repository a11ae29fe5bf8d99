import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {SearchResult} from '../../../domain/conversation';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/tokens';

/** The addresses are text, so nothing in a reply can make a request. */
export function SourceList({sources}: {sources: SearchResult[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t('chat.message.sources', {count: sources.length});
  return (
    <View style={styles.container}>
      <Touchable
        role="button"
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}>
        <Icon name="web" size={16} />
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isExpanded &&
        sources.map(({title, url}, index) => (
          <View key={index} style={styles.source}>
            <AppText variant="smallStrong">{title}</AppText>
            <AppText variant="footnote" color="secondaryText" selectable>
              {url}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    marginTop: SPACING.md,
    marginBottom: -SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  header: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  label: {flex: 1},
  source: {paddingBottom: SPACING.md},
}));

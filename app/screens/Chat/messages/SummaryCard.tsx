import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {TextButton} from '../../../components/TextButton';
import {createExcerpt} from '../../../domain/chat/messageText';
import type {Summary} from '../../../domain/conversation';
import {useMessageTextStyle} from '../../../hooks/useMessageTextStyle';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII, SPACING} from '../../../theme/tokens';

const MAX_UNCOLLAPSED_LENGTH = 280;
const EXCERPT_LENGTH = 170;

interface Props {
  summary: Summary;
  onToggle: () => void;
}

/** Shows what the model remembers of the summarised turns. A long summary starts as an excerpt. */
export function SummaryCard({summary: {conversationId, content}, onToggle}: Props): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const styles = useStyles();
  const textStyle = useMessageTextStyle();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = content.length > MAX_UNCOLLAPSED_LENGTH;

  function toggleExcerpt(): void {
    onToggle();
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon name="text-box-check-outline" color="primaryText" />
        <AppText role="heading" variant="label" color="primaryText" style={styles.title}>
          {t('summary.card.title')}
        </AppText>
        <TextButton
          label={t('chat.actions.edit')}
          accessibilityLabel={t('summary.edit.title')}
          onPress={() => navigate('EditSummary', {conversationId})}
        />
      </View>
      <AppText style={[textStyle, styles.text]}>
        {isLong && !isExpanded ? createExcerpt(content, EXCERPT_LENGTH) : content}
      </AppText>
      {isLong && (
        <View style={styles.toggle}>
          <TextButton
            label={t(isExpanded ? 'summary.card.collapse' : 'summary.card.expand')}
            onPress={toggleExcerpt}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryTint,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.sm},
  title: {flex: 1},
  text: {paddingHorizontal: SPACING.sm},
  toggle: {alignSelf: 'flex-start', marginBottom: -SPACING.md},
}));

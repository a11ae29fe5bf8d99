import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Text} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {createSnippet, splitAtMatches} from '../../domain/search/highlights';
import type {SearchMatch} from '../../domain/search/searchMatch';
import type {SearchTerm} from '../../domain/search/searchTerms';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {FONTS} from '../../theme/tokens';
import {RowContent} from './RowContent';

interface Props {
  match: SearchMatch;
  terms: SearchTerm[];
  dateText: string;
}

export const SearchMatchRow = memo(function SearchMatchRow({
  match,
  terms,
  dateText,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {id, conversationId, title, message} = match;
  const prefix = message?.role === 'user' ? t('list.search.userPrefix') : '';
  const snippet = message ? createSnippet(message, terms) : '';

  function highlightMatches(text: string): ReactNode {
    return splitAtMatches(text, terms).map((segment, index) =>
      segment.isMatch ? (
        <Text key={index} style={styles.match}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );
  }

  function openChat(): void {
    Keyboard.dismiss();
    navigation.navigate('Chat', {conversationId, messageId: message ? id : undefined});
  }

  return (
    <Touchable
      role="button"
      aria-label={message ? `${title}, ${prefix}${snippet}` : title}
      accessibilityHint={dateText}
      onPress={openChat}>
      <RowContent
        title={message ? title : highlightMatches(title)}
        titleLineCount={message ? 1 : 3}
        dateText={dateText}>
        {message && (
          <AppText variant="small" color="secondaryText" numberOfLines={2}>
            {prefix}
            {highlightMatches(snippet)}
          </AppText>
        )}
      </RowContent>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  match: {
    fontFamily: FONTS.semibold,
    color: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
}));

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {TextField} from '../../components/TextField';
import {MAX_QUERY_LENGTH} from '../../domain/search/searchTerms';
import {useAppDispatch} from '../../redux/hooks';
import {updateSearchIndex} from '../../redux/thunks/conversationSearchThunks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {SPACING} from '../../theme/tokens';
import {ConversationSections} from './ConversationSections';
import {NoSearchResults} from './NoSearchResults';
import {SearchResults} from './SearchResults';
import {useBackButton} from './useBackButton';
import {type SearchAnswer, useSearch} from './useSearch';

/** The search field above either the conversations or the answer to its query. */
export function SearchableList(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const [text, setText] = useState('');
  const {answer, setQuery, loadMore} = useSearch();

  function changeText(nextText: string): void {
    setText(nextText);
    setQuery(nextText);
  }

  function clearSearch(): void {
    changeText('');
    Keyboard.dismiss();
  }

  useBackButton(text !== '', clearSearch);

  function renderAnswer({query, outcome}: SearchAnswer): ReactElement {
    return outcome?.matches.length ? (
      <SearchResults query={query} outcome={outcome} onEndReached={loadMore} />
    ) : (
      <NoSearchResults
        query={query}
        hasFailed={outcome === null}
        onClear={clearSearch}
        onRetry={() => setQuery(text)}
      />
    );
  }

  return (
    <>
      <View style={styles.searchField}>
        <TextField
          icon="magnify"
          label={t('list.search.label')}
          placeholder={t('list.search.label')}
          value={text}
          onChangeText={changeText}
          onFocus={() => dispatch(updateSearchIndex())}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          accessory={
            text !== '' && (
              <IconButton
                icon="close-circle"
                iconSize={18}
                label={t('list.search.clear')}
                onPress={() => changeText('')}
              />
            )
          }
        />
      </View>
      <View style={styles.content}>
        {/* Stays mounted below the answer, which keeps its scroll position and saves a remount. */}
        <View aria-hidden={answer !== null} style={styles.content}>
          <ConversationSections />
        </View>
        {answer && <View style={styles.answer}>{renderAnswer(answer)}</View>}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {flex: 1},
  answer: {position: 'absolute', inset: 0, backgroundColor: colors.background},
  searchField: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
}));

import {memo, type ReactElement, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {CardEntryView, createCardEntries} from '../../components/CardEntryView';
import {getDateStyle} from '../../domain/list/listSections';
import type {SearchMatch, SearchOutcome} from '../../domain/search/searchMatch';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useFormatters} from '../../hooks/useFormatters';
import {SearchMatchRow} from './SearchMatchRow';
import {useStartOfToday} from '../../hooks/useStartOfToday';

const ROW_COUNT_ABOVE_KEYBOARD = 7;

interface Props {
  query: string;
  outcome: SearchOutcome;
  onEndReached: () => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  outcome,
  onEndReached,
}: Props): ReactElement {
  const {terms, matches} = outcome;
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const paddingBottom = useBottomInset();
  const startOfToday = useStartOfToday();
  const entries = useMemo(
    () =>
      [
        {title: t('list.search.titles'), items: matches.filter(match => !match.message)},
        {title: t('list.search.messages'), items: matches.filter(match => match.message)},
      ].flatMap(createCardEntries),
    [matches, t],
  );
  const listRef = useRef<FlatList>(null);

  useEffect(() => listRef.current?.scrollToOffset({offset: 0, animated: false}), [query]);

  function renderRow(match: SearchMatch): ReactElement {
    const pattern = t(`list.datePatterns.${getDateStyle(match.timestamp, startOfToday)}`);
    return (
      <SearchMatchRow match={match} terms={terms} dateText={formatDate(match.timestamp, pattern)} />
    );
  }

  // FlatList shows its first rows in one layout pass, where FlashList needs several. The index keys
  // let the next keystroke update those rows instead of mounting new ones.
  return (
    <FlatList
      ref={listRef}
      data={entries}
      renderItem={({item}) => <CardEntryView entry={item} renderRow={renderRow} />}
      keyExtractor={(_entry, index) => String(index)}
      initialNumToRender={ROW_COUNT_ABOVE_KEYBOARD}
      windowSize={3}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom}}
    />
  );
});

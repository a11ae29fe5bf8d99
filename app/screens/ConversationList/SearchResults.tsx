import {memo, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getDateStyle} from '../../domain/list/listSections';
import type {SearchMatch, SearchOutcome} from '../../domain/search/searchMatch';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useFormatters} from '../../hooks/useFormatters';
import {CardList} from '../../components/CardList';
import {SearchMatchRow} from './SearchMatchRow';
import {useStartOfToday} from '../../hooks/useStartOfToday';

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
  const sections = useMemo(
    () => [
      {title: t('list.search.titles'), items: matches.filter(match => !match.message)},
      {title: t('list.search.messages'), items: matches.filter(match => match.message)},
    ],
    [matches, t],
  );

  function renderRow(match: SearchMatch): ReactElement {
    const pattern = t(`list.datePatterns.${getDateStyle(match.timestamp, startOfToday)}`);
    return (
      <SearchMatchRow match={match} terms={terms} dateText={formatDate(match.timestamp, pattern)} />
    );
  }

  return (
    <CardList
      sections={sections}
      renderRow={renderRow}
      scrollResetKey={query}
      paddingBottom={paddingBottom}
      onEndReached={onEndReached}
    />
  );
});

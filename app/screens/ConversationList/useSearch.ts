import {useFocusEffect} from '@react-navigation/native';
import debounce from 'lodash/debounce';
import {useCallback, useEffect, useMemo, useState} from 'react';
import type {SearchOutcome} from '../../domain/search/searchMatch';
import {useAppDispatch} from '../../redux/hooks';
import {findMatches} from '../../redux/thunks/conversationSearchThunks';

/** About one screen. Rendering the rows takes longer than finding them. */
const INITIAL_LIMIT = 10;
/** Longer than the pause between two keystrokes, so that typing loads only first pages. */
const LOAD_MORE_DELAY_MS = 300;

export interface SearchAnswer {
  query: string;
  /** Null when the search failed. */
  outcome: SearchOutcome | null;
}

interface Search {
  /** The answer to the previous query remains until the next one arrives. */
  answer: SearchAnswer | null;
  setQuery: (text: string) => void;
  loadMore: () => void;
}

/** Searches again when the screen regains focus, because a chat may have changed. */
export function useSearch(): Search {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState({query: '', limit: INITIAL_LIMIT});
  const [answer, setAnswer] = useState<SearchAnswer | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (request.query === '') {
        setAnswer(null);
        return undefined;
      }
      const search = dispatch(findMatches(request));
      void search.then(action => {
        if (findMatches.fulfilled.match(action)) {
          setAnswer({query: request.query, outcome: action.payload});
        }
      });
      return () => search.abort();
    }, [dispatch, request]),
  );

  // Each search starts from the first match. A limit that grows by a factor keeps the total linear.
  const loadMore = useMemo(
    () =>
      debounce(() => {
        setRequest(current =>
          answer?.query === current.query && answer.outcome?.matches.length === current.limit
            ? {query: current.query, limit: 4 * current.limit}
            : current,
        );
      }, LOAD_MORE_DELAY_MS),
    [answer],
  );
  useEffect(() => loadMore.cancel, [loadMore]);

  return {
    answer,
    setQuery: text => setRequest({query: text.trim(), limit: INITIAL_LIMIT}),
    loadMore,
  };
}

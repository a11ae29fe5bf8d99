import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {SearchOutcome} from '../../domain/search/searchMatch';
import {useAppDispatch} from '../../redux/hooks';
import {findMatches} from '../../redux/thunks/conversationSearchThunks';

const INITIAL_LIMIT = 24;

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

  // Doubling keeps the total work linear, although each search starts from the first match.
  const loadMore = useCallback(() => {
    setRequest(current =>
      answer?.query === current.query && answer.outcome?.matches.length === current.limit
        ? {query: current.query, limit: 2 * current.limit}
        : current,
    );
  }, [answer]);

  return {
    answer,
    setQuery: text => setRequest({query: text.trim(), limit: INITIAL_LIMIT}),
    loadMore,
  };
}

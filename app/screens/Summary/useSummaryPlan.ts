import {useEffect, useState} from 'react';
import type {SummaryPlan} from '../../domain/summary/planSummary';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {loadSummaryPlan} from '../../redux/thunks/summaryThunks';

/** Null until it is loaded. Reloads after each measurement of the context, which counts the messages. */
export function useSummaryPlan(conversationId: string): SummaryPlan | null {
  const dispatch = useAppDispatch();
  const contextUsage = useAppSelector(state => state.chat.contextUsage);
  const [plan, setPlan] = useState<SummaryPlan | null>(null);

  useEffect(() => {
    const request = dispatch(loadSummaryPlan(conversationId));
    void request.then(action => {
      if (loadSummaryPlan.fulfilled.match(action)) {
        setPlan(action.payload);
      }
    });
    return () => request.abort();
  }, [dispatch, conversationId, contextUsage]);

  return plan;
}

import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useAppSelector} from '../redux/hooks';
import type {RootState} from '../redux/types';
import {useDismiss} from './useDismiss';

/** Selects the part of the open chat that a modal route shows, and closes the route when it is deleted. */
export function useChatItem<Item>(selectItem: (state: RootState) => Item | null): Item | null {
  const dismiss = useDismiss();
  const isFocused = useIsFocused();
  const item = useAppSelector(selectItem);
  // Deleting the conversation also resets the status to loading.
  const isLoading = useAppSelector(state => state.chat.status === 'loading');
  const hasLoaded = useRef(false);

  useEffect(() => {
    hasLoaded.current ||= !isLoading;
    if (hasLoaded.current && item === null && isFocused) {
      dismiss();
    }
  }, [dismiss, isFocused, isLoading, item]);

  return item;
}

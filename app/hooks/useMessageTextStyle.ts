import {useMemo} from 'react';
import {useAppSelector} from '../redux/hooks';

interface MessageTextStyle {
  fontSize: number;
  lineHeight: number;
}

export function createMessageTextStyle(textSize: number): MessageTextStyle {
  return {fontSize: textSize, lineHeight: textSize * 1.5};
}

/** The size of message text under the text size setting. */
export function useMessageTextStyle(): MessageTextStyle {
  const textSize = useAppSelector(state => state.settings.textSize);
  return useMemo(() => createMessageTextStyle(textSize), [textSize]);
}

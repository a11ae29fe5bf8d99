import type {ReactElement} from 'react';
import {useDayFormatter} from '../../../hooks/useDayFormatter';
import {Divider} from './Divider';

export function DateDivider({timestamp}: {timestamp: number}): ReactElement {
  const formatDay = useDayFormatter();
  return <Divider>{formatDay(timestamp)}</Divider>;
}

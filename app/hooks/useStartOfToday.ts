import {startOfToday} from 'date-fns/startOfToday';
import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {useEffect, useState} from 'react';
import {useAppSelector} from '../redux/hooks';

/** Changes at midnight, and on a return to the foreground, because timers pause in the background. */
export function useStartOfToday(): number {
  const isInForeground = useAppSelector(state => state.session.isInForeground);
  const [timestamp, setTimestamp] = useState(() => startOfToday().getTime());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTimestamp(): void {
      setTimestamp(startOfToday().getTime());
      timer = setTimeout(updateTimestamp, startOfTomorrow().getTime() - Date.now());
    }
    if (isInForeground) {
      updateTimestamp();
    }
    return () => clearTimeout(timer);
  }, [isInForeground]);

  return timestamp;
}

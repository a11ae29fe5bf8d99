import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';
import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';
import {useStartOfToday} from './useStartOfToday';

/** Returns a function that names a timestamp's day: Today, Yesterday or its date. */
export function useDayFormatter(): (timestamp: number) => string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const startOfToday = useStartOfToday();
  return timestamp => {
    const ageInDays = differenceInCalendarDays(startOfToday, timestamp);
    if (ageInDays === 0 || ageInDays === 1) {
      return t(ageInDays === 0 ? 'common.dates.today' : 'common.dates.yesterday');
    }
    const isThisYear = isSameYear(timestamp, startOfToday);
    return upperFirst(
      formatDate(
        timestamp,
        t(isThisYear ? 'common.dates.thisYearPattern' : 'common.dates.otherYearPattern'),
      ),
    );
  };
}

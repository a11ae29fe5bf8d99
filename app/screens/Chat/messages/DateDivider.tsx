import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';
import upperFirst from 'lodash/upperFirst';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks/useFormatters';
import {useStartOfToday} from '../../ConversationList/useStartOfToday';
import {Divider} from './Divider';

export function DateDivider({timestamp}: {timestamp: number}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const startOfToday = useStartOfToday();

  const ageInDays = differenceInCalendarDays(startOfToday, timestamp);
  if (ageInDays === 0 || ageInDays === 1) {
    return <Divider>{t(ageInDays === 0 ? 'chat.dates.today' : 'chat.dates.yesterday')}</Divider>;
  }
  const pattern = isSameYear(timestamp, startOfToday)
    ? t('chat.dates.thisYearPattern')
    : t('chat.dates.otherYearPattern');
  return <Divider>{upperFirst(formatDate(timestamp, pattern))}</Divider>;
}

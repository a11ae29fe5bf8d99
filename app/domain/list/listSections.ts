import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subDays} from 'date-fns/subDays';
import type {ConversationItem} from './conversationItem';

const RECENT_PERIODS = [
  {name: 'today', dayCount: 0},
  {name: 'yesterday', dayCount: 1},
  {name: 'previous7Days', dayCount: 7},
  {name: 'previous30Days', dayCount: 30},
] as const;

interface Period {
  name: (typeof RECENT_PERIODS)[number]['name'] | 'month';
  startsAt: number;
}

export interface DateSection extends Period {
  items: ConversationItem[];
}

export type DateStyle = 'time' | 'weekday' | 'dayAndMonth' | 'fullDate';

function findPeriod(timestamp: number, startOfToday: number): Period {
  const recentPeriod = RECENT_PERIODS.map(({name, dayCount}) => ({
    name,
    startsAt: subDays(startOfToday, dayCount).getTime(),
  })).find(({startsAt}) => timestamp >= startsAt);
  return recentPeriod ?? {name: 'month', startsAt: startOfMonth(timestamp).getTime()};
}

/** Requires items that are ordered newest first. Days and months are those of the local time zone. */
export function groupByDate(items: ConversationItem[], startOfToday: number): DateSection[] {
  const sections: DateSection[] = [];
  for (const item of items) {
    const section = sections.at(-1);
    if (section && item.updatedAt >= section.startsAt) {
      section.items.push(item);
    } else {
      sections.push({...findPeriod(item.updatedAt, startOfToday), items: [item]});
    }
  }
  return sections;
}

/** The shortest form that identifies the timestamp without a date section above it. */
export function getDateStyle(timestamp: number, startOfToday: number): DateStyle {
  const ageInDays = differenceInCalendarDays(startOfToday, timestamp);
  if (ageInDays === 0) {
    return 'time';
  }
  if (ageInDays > 0 && ageInDays < 7) {
    return 'weekday';
  }
  return isSameYear(timestamp, startOfToday) ? 'dayAndMonth' : 'fullDate';
}

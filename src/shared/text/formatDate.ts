import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {pl} from 'date-fns/locale/pl';
import {parseISO} from 'date-fns/parseISO';
import {STRINGS} from './strings';

export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM yyyy', {locale: pl});
}

export function formatTime(isoDate: string): string {
  return format(parseISO(isoDate), 'HH:mm');
}

/** Names the local calendar day of `isoDate`, as seen at the time `now`. */
export function formatDay(isoDate: string, now: number): string {
  const daysAgo = differenceInCalendarDays(now, parseISO(isoDate));
  return (
    [STRINGS.history.today, STRINGS.history.yesterday][daysAgo] ??
    formatDate(isoDate)
  );
}

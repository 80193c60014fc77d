import type {HistoryEntry} from '@core/user/records';
import {formatDay} from '@shared/text/formatDate';

/** A day's label, or one of its entries. */
export type HistoryRow = string | HistoryEntry;

/** Puts each local day's label before its entries, which come newest first. */
export function groupByDay(entries: HistoryEntry[], now: number): HistoryRow[] {
  const days = entries.map(entry => formatDay(entry.visitedAt, now));
  return entries.flatMap((entry, index): HistoryRow[] =>
    days[index] === days[index - 1] ? [entry] : [days[index], entry],
  );
}

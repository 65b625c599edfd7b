import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Clock } from '@/domain/clock';

/** A date, an ISO timestamp, or an ISO day such as `2027-03-01`, which is read as a local day. */
type Moment = Date | string;

interface FormatContext {
  locale: string;
  clock: Clock;
  dayNames: { today: string; yesterday: string };
}

export type Formats = ReturnType<typeof createFormats>;

function toDate(moment: Moment): Date {
  return typeof moment === 'string' ? parseISO(moment) : moment;
}

function dateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  // Building a format is slow on phones, and most screens use one or none.
  let format: Intl.DateTimeFormat | undefined;
  return (moment: Moment) => {
    format ??= new Intl.DateTimeFormat(locale, options);
    return format.format(toDate(moment));
  };
}

/** `15:00`. Allowances are sold in minutes, so four hours are `240:00`. */
function timer(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`;
}

export function createFormats({ locale, clock, dayNames }: FormatContext) {
  const monthAndDay = { month: 'short', day: 'numeric' } as const;
  const hourAndMinute = { hour: 'numeric', minute: '2-digit' } as const;
  const date = dateFormat(locale, { ...monthAndDay, year: 'numeric' });

  function day(moment: Moment): string {
    const daysAgo = differenceInCalendarDays(clock.now(), toDate(moment));
    if (daysAgo === 0) return dayNames.today;
    return daysAgo === 1 ? dayNames.yesterday : date(moment);
  }

  function number(value: number, fractionDigits = 0): string {
    return value.toLocaleString(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  function money(amountMinor: number, currency: string): string {
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
    const { maximumFractionDigits = 2 } = format.resolvedOptions();
    return format.format(amountMinor / 10 ** maximumFractionDigits);
  }

  return {
    date,
    shortDate: dateFormat(locale, monthAndDay),
    dateTime: dateFormat(locale, { ...monthAndDay, ...hourAndMinute }),
    time: dateFormat(locale, hourAndMinute),
    day,
    timer,
    number,
    money,
  };
}

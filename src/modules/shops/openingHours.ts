import type { DayHours } from '../../api/generated';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
// Any Monday 00:00 in Istanbul. Plain arithmetic from it is fast enough to filter every shop.
const WEEK_ORIGIN_MS = Date.parse('2024-01-01T00:00:00+03:00');

function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function calculateModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** A close before the open runs past midnight; equal times mean 24 hours. */
function getDurationMinutes({ open, close }: DayHours): number {
  return (
    calculateModulo(parseTimeOfDay(close) - parseTimeOfDay(open), MINUTES_PER_DAY) ||
    MINUTES_PER_DAY
  );
}

function getMinutesSinceOpening({ day, open }: DayHours, time: number): number {
  const minutesSinceOrigin = Math.floor((time - WEEK_ORIGIN_MS) / MINUTE_MS);
  return calculateModulo(
    minutesSinceOrigin - day * MINUTES_PER_DAY - parseTimeOfDay(open),
    MINUTES_PER_WEEK,
  );
}

/** Returns the minutes until the opening period that contains `time` ends, or 0 outside one. */
function getRemainingMinutes(hours: DayHours[], time: number): number {
  return hours.reduce(
    (remainingMinutes, dayHours) =>
      dayHours.closed
        ? remainingMinutes
        : Math.max(
            remainingMinutes,
            getDurationMinutes(dayHours) - getMinutesSinceOpening(dayHours, time),
          ),
    0,
  );
}

/** The opening minute is open and the closing minute is closed. */
export function isShopOpen(hours: DayHours[], now: Date): boolean {
  return getRemainingMinutes(hours, now.getTime()) > 0;
}

/** For an open shop. Returns null if it stays open for the next 24 hours. */
export function getNextClosingTime(hours: DayHours[], now: number): number | null {
  let time = now;
  while (time - now <= MINUTES_PER_DAY * MINUTE_MS) {
    const remainingMinutes = getRemainingMinutes(hours, time);
    if (remainingMinutes === 0) return time;
    time += remainingMinutes * MINUTE_MS;
  }
  return null;
}

/** For a closed shop. Returns null if it is closed on every day. */
export function getNextOpeningTime(hours: DayHours[], now: number): number | null {
  const minutesUntilOpenings = hours
    .filter(({ closed }) => !closed)
    .map((dayHours) => MINUTES_PER_WEEK - getMinutesSinceOpening(dayHours, now));
  return minutesUntilOpenings.length > 0
    ? now + Math.min(...minutesUntilOpenings) * MINUTE_MS
    : null;
}

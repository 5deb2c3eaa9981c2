import type { Alarm, AlarmDirection } from '../../api/generated';
import type { PricePair } from '../money/tradeDirection';

export const MAX_ACTIVE_ALARM_COUNT = 50;
export const ALARM_DIRECTIONS = ['above', 'below'] as const satisfies AlarmDirection[];

export type AlarmCondition = Pick<Alarm, 'instrumentCode' | 'side' | 'direction' | 'target'>;

/** Returns how far the price must still move, in percent. Zero once the condition holds. */
export function calculateRemainingPct(
  { side, direction, target }: AlarmCondition,
  rate: PricePair,
): number {
  const changePct = ((target - rate[side]) / rate[side]) * 100;
  return Math.max(0, direction === 'above' ? changePct : -changePct);
}

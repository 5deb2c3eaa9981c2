import type { Coordinates } from '../../services/types';
import { useNumberFormat } from '../money/numberFormat';
import { calculateDistanceMeters } from './distance';
import { usePosition } from './locationSlice';

/** Returns the distance from the device to `target`, or null without a position. */
export function useDistanceLabel(target: Coordinates): string | null {
  const position = usePosition();
  const { formatDistance } = useNumberFormat();
  if (!position) return null;
  return (
    (position.isApproximate ? '~' : '') + formatDistance(calculateDistanceMeters(position, target))
  );
}

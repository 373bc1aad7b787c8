// The colours of a cell, on either surface and in the area sheet.
import type { Colors } from '../../../core/theme';
import type { DrawnCell } from '../../../services/mapSurface';

export const BUSIEST = 50;
/** The count at which each of the theme's strengths begins. */
const THRESHOLDS = [1, 5, 20, BUSIEST];

export function shadeOf(count: number | null, colors: Colors): string {
  const reached = THRESHOLDS.filter((threshold) => threshold <= (count ?? 0));
  return colors.activity[reached.length - 1] ?? 'transparent';
}

export function outlineOf(
  { own, open }: Pick<DrawnCell, 'own' | 'open'>,
  colors: Colors,
): string | null {
  if (own) return colors.ownCell;
  return open ? colors.accent : null;
}

// Ranges and cells in the member's language.
import { cellSizeKm, RANGES, type Area, type Geohash, type Precision } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';

export function useAreaWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const km = (length: number) => format.number(length, length < 10 ? 1 : 0);
  const rangeName = (range: Precision) => t(`area.ranges.${RANGES[range].name}`);

  return {
    /** "District" */
    rangeName,
    /** "~4.9 km" */
    rangeSize: (range: Precision) => t('area.rangeSize', { size: km(RANGES[range].sizeKm) }),
    /** "District u33d9" */
    areaName: ({ geohash, precision }: Area) => `${rangeName(precision)} ${geohash}`,
    /** "3 × 4.9 km" */
    cellSize: (cell: Geohash) => {
      const { width, height } = cellSizeKm(cell);
      return t('area.cellSize', { width: km(width), height: km(height) });
    },
  };
}

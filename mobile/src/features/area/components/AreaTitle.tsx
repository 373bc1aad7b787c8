// An area's name: its range, then its code.
import type { Area } from '@hereabouts/common';
import { Text } from '../../../components/ui';
import { useAreaWords } from '../hooks/useAreaWords';

export function AreaTitle({ area, largestScale }: { area: Area; largestScale?: number }) {
  const { rangeName } = useAreaWords();
  return (
    <Text role="heading" variant="barTitle" maxFontSizeMultiplier={largestScale}>
      {rangeName(area.precision)}{' '}
      <Text variant="bodyStrong" tone="accent" mono>
        {area.geohash}
      </Text>
    </Text>
  );
}

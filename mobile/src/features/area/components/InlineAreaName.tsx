// An area's range and code, to be set inside a line of text.
import type { Area } from '@hereabouts/common';
import { Text } from '../../../components/ui';
import { useAreaWords } from '../hooks/useAreaWords';

export function InlineAreaName({ area }: { area: Area }) {
  const { rangeName } = useAreaWords();
  return (
    <>
      {rangeName(area.precision)}{' '}
      <Text variant="bodyStrong" tone="accent" mono>
        {area.geohash}
      </Text>
    </>
  );
}

// An area's name as a heading.
import type { Area } from '@hereabouts/common';
import { Text } from '../../../components/ui';
import { InlineAreaName } from './InlineAreaName';

export function AreaTitle({ area, largestScale }: { area: Area; largestScale?: number }) {
  return (
    <Text role="heading" variant="barTitle" maxFontSizeMultiplier={largestScale}>
      <InlineAreaName area={area} />
    </Text>
  );
}

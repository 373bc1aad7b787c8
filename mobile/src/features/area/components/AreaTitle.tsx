// An area's name as a heading.
import type { Area } from '@hereabouts/common';
import type { ComponentProps } from 'react';
import { Text } from '../../../components/ui';
import { InlineAreaName } from './InlineAreaName';

export function AreaTitle({ area, ...look }: { area: Area } & ComponentProps<typeof Text>) {
  return (
    <Text role="heading" variant="barTitle" {...look}>
      <InlineAreaName area={area} />
    </Text>
  );
}

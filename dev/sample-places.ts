// Where the dev panel can put the phone.
import { encodeGeohash } from '@hereabouts/common';

export const SAMPLE_PLACES = {
  kreuzberg: { label: 'Kreuzberg', cell: encodeGeohash(52.495, 13.42) },
  prenzlauerBerg: { label: 'Prenzlauer Berg', cell: encodeGeohash(52.539, 13.42) },
  madrid: { label: 'Madrid', cell: encodeGeohash(40.41, -3.7) },
  empty: { label: 'Reykjavík (empty)', cell: encodeGeohash(64.146, -21.94) },
};

// Google's map in our slate, light or dark, so that the only colour on it is the activity.
import type { MapStyleElement } from 'react-native-maps';
import type { Colors } from '../../src/core/theme';

const HIDDEN = [{ visibility: 'off' }];

export function quietStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.canvas }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.borderStrong }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.canvas }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    // Places would also catch taps that are meant for a cell.
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
  ];
}

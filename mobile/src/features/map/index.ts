export { AreaSheet } from './components/AreaSheet';
export { BlankGrid } from './components/BlankGrid';
export { BusierRangeHint } from './components/BusierRangeHint';
export { CellLabel } from './components/CellLabel';
export { outlineOf, shadeOf } from './grid/paint';
export { AreaLinkProvider, useFollowAreaLinks } from './links/AreaLinkProvider';
export { MapScreen } from './screens/MapScreen';

export { AreaNotices } from './components/AreaNotices';
export { AreaTitle } from './components/AreaTitle';
export { InlineAreaName } from './components/InlineAreaName';
export { NoAreaYet } from './components/NoAreaYet';
export { RangeChips } from './components/RangeChips';
export { useAreaWords } from './hooks/useAreaWords';
export { useGoToArea } from './hooks/useGoToArea';
export { useFollowLocation, useLocate } from './hooks/useLocate';
export {
  useLocationIntroduced,
  useOpenArea,
  useOwnCell,
  useRange,
  useStartsOnMap,
} from './hooks/useWhereabouts';
export { LocationScreen } from './screens/LocationScreen';

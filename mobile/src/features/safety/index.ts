export { ReportSheet } from './components/ReportSheet';
export { useBlockedIds, useBlockMember, useFollowBlocks, useUnblock } from './hooks/useBlocks';
export { useReviewQueue } from './hooks/useModeration';
export { BlockListScreen } from './screens/BlockListScreen';
export { ReviewScreen } from './screens/ReviewScreen';
export { SuspensionsScreen } from './screens/SuspensionsScreen';

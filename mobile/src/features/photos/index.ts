export { AttachPhotoButton } from './components/AttachPhotoButton';
export { MemberAvatar } from './components/MemberAvatar';
export { MessagePhoto } from './components/MessagePhoto';
export { ProfilePhotoField } from './components/ProfilePhotoField';
export { UnsentPhoto } from './components/UnsentPhoto';
export { usePhotoWidth } from './hooks/usePhotoFrame';
export { PhotoPreviewScreen } from './screens/PhotoPreviewScreen';
export { PhotoViewerScreen } from './screens/PhotoViewerScreen';
export { discardPhoto, prunePhotos, uploadPhoto, type PhotoDraft } from './store/drafts';

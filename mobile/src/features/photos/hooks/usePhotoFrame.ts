// The room that a photo takes in a list, known before any of it has loaded.
import { previewRegion, type Dimensions } from '@hereabouts/common';
import { useWindowDimensions } from 'react-native';

const WIDEST = 270;
// The avatar, the gutters and a margin on the far side.
const BESIDE_THE_PHOTO = 112;

export function usePhotoWidth(): number {
  return Math.min(WIDEST, useWindowDimensions().width - BESIDE_THE_PHOTO);
}

export function usePhotoFrame(picture: Dimensions) {
  const width = usePhotoWidth();
  const region = previewRegion(picture);
  const scale = width / region.width;

  return {
    frame: { width, height: Math.floor(region.height * scale) },
    /** Where the uncropped picture lies behind the frame. */
    whole: {
      left: -region.left * scale,
      top: -region.top * scale,
      width: picture.width * scale,
      height: picture.height * scale,
    },
  };
}

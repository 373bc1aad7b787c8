// The system's photo picker and camera.
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';
export type PhotoShape = 'whole' | 'square';

const OPTIONS: Record<PhotoShape, ImagePickerOptions> = {
  whole: { mediaTypes: ['images'] },
  square: { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] },
};

/** The library needs no permission: the system's picker hands over only the chosen photo. */
export async function mayUse(source: PhotoSource): Promise<boolean> {
  return source === 'library' || (await requestCameraPermissionsAsync()).granted;
}

/** The URI of a working copy that still has all its metadata, or null when the member backs out. */
export async function pickPhoto(source: PhotoSource, shape: PhotoShape): Promise<string | null> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch(OPTIONS[shape]);
  return assets?.[0]?.uri ?? null;
}

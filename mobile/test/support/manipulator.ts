// Stands in for expo-image-manipulator's native half: it follows a picture's size and nothing else.
import { ImageManipulator } from 'expo-image-manipulator';

/** `save` is given the size and format, and returns the new file's URI. */
export function pictureMeasures(original, save = (_size, _format) => 'file:///re-encoded') {
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation(() => {
    let size = original;
    const take = ({ width, height }) => void (size = { width, height });
    return {
      crop: take,
      resize: take,
      release() {},
      async renderAsync() {
        if (!size) throw new Error('Could not load the image');
        const saveAsync = async ({ format }) => ({ ...size, uri: save(size, format) });
        return { ...size, saveAsync, release() {} };
      },
    };
  });
}

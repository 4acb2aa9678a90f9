import {Directory, File, Paths} from 'expo-file-system';
import {readCenterPixels} from './skiaPixels';

/** The stills that expo-camera writes to the app's private cache. */
export const deviceImageFiles = {
  readCenterPixels,

  deleteImage(uri) {
    new File(uri).delete();
  },

  async deleteAllImages() {
    const directory = new Directory(Paths.cache, 'Camera');
    if (directory.exists) {
      directory.delete();
    }
  },
};

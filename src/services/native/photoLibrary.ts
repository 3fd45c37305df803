import { unlink } from '@dr.pogodin/react-native-fs';
import {
  launchImageLibrary,
  type Asset,
  type PhotoQuality,
} from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { JPEG_QUALITY_PERCENT, MAX_EDGE_PIXELS } from '../../domain/photoSize';
import type { PhotoLibrary } from '../types';
import { saveDownsizedJpeg } from './jpeg';

/** The picker re-encodes JPEG and HEIC as JPEG, keeping the orientation, but leaves these as they are. */
const UNCONVERTED_TYPES = ['image/png', 'image/gif'];

async function toJpegUri({ uri, type = '' }: Asset): Promise<string> {
  if (!uri) {
    throw new Error(`image picker returned no uri: type=${type}`);
  }
  if (!UNCONVERTED_TYPES.includes(type)) {
    return uri;
  }
  const jpegUri = await saveDownsizedJpeg(
    await Images.loadFromFileAsync(uri.replace('file://', '')),
  );
  await unlink(uri);
  return jpegUri;
}

export const photoLibrary: PhotoLibrary = {
  async pickImages(maxCount) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      quality: (JPEG_QUALITY_PERCENT / 100) as PhotoQuality,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`image picker failed: errorCode=${errorCode}`);
    }
    return Promise.all(assets.map(toJpegUri));
  },
};

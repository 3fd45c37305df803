import type { Image } from 'react-native-nitro-image';
import {
  getDownsizedDimensions,
  JPEG_QUALITY_PERCENT,
} from '../../domain/photoSize';

/** Writes `image` to a temporary file without metadata, and returns its URI. */
export async function saveDownsizedJpeg(image: Image): Promise<string> {
  const { width, height } = getDownsizedDimensions(image);
  const downsized = await image.resizeAsync(width, height);
  const path = await downsized.saveToTemporaryFileAsync(
    'jpg',
    JPEG_QUALITY_PERCENT,
  );
  return `file://${path}`;
}

/** Resolves a wound's edge, at a few hundred kilobytes a photo. */
export const MAX_EDGE_PIXELS = 2048;
export const JPEG_QUALITY_PERCENT = 80;

interface Dimensions {
  width: number;
  height: number;
}

/** Returns the dimensions at which a photo is stored. A small photo is never enlarged. */
export function getDownsizedDimensions({
  width,
  height,
}: Dimensions): Dimensions {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

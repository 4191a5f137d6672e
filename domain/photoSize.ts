// A limit on area, unlike one on the longer side, keeps the text of a tall screenshot readable.
const MAX_PIXEL_COUNT = 3_000_000;

interface PhotoSize {
  width: number;
  height: number;
}

/** Scales a size down to at most MAX_PIXEL_COUNT pixels, keeping its aspect ratio. */
export function computeStoredPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}

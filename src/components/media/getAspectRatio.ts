const FALLBACK_ASPECT_RATIO = 4 / 3;
const MIN_TILE_ASPECT_RATIO = 3 / 4;
const MAX_TILE_ASPECT_RATIO = 2;

interface Dimensions {
  width: number | null;
  height: number | null;
}

export function getAspectRatio({ width, height }: Dimensions): number {
  return width && height ? width / height : FALLBACK_ASPECT_RATIO;
}

/** Crops panoramas and tall screenshots to a shape that suits a list. */
export function getTileAspectRatio(dimensions: Dimensions): number {
  return Math.min(Math.max(getAspectRatio(dimensions), MIN_TILE_ASPECT_RATIO), MAX_TILE_ASPECT_RATIO);
}

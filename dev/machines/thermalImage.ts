import { PNG } from 'pngjs';

import { interpolateValue } from './signals';

const WIDTH = 960;
const HEIGHT = 480;
const RACK_COLUMN_COUNT = 6;
const RACK_ROW_COUNT = 3;

/** The "iron" palette of thermal cameras: red, green and blue at even steps from cold to hot. */
const PALETTE_CHANNELS = [
  [12, 60, 150, 225, 250, 255],
  [10, 14, 30, 85, 175, 245],
  [40, 115, 125, 45, 30, 200],
].map((levels) => levels.map((level, index): [number, number] => [index / (levels.length - 1), level]));

/** Returns the heat, from 0 to 1, at a point whose coordinates run from 0 to 1. */
function getHeat(x: number, y: number): number {
  const airHeat = 0.62 * Math.exp(-((x - 0.52) ** 2 / 0.2 + (y - 0.45) ** 2 / 0.32));
  const cellX = ((x - 0.08) / 0.84) * RACK_COLUMN_COUNT;
  const cellY = ((y - 0.12) / 0.76) * RACK_ROW_COUNT;
  if (cellX < 0 || cellX > RACK_COLUMN_COUNT || cellY < 0 || cellY > RACK_ROW_COUNT) return airHeat;
  const distanceFromPartCenter = Math.abs((cellX % 1) - 0.5) ** 6 + Math.abs((cellY % 1) - 0.5) ** 6;
  return airHeat + 0.36 * Math.exp(-((distanceFromPartCenter * 600) ** 1.5));
}

/** Draws a rack of parts in the oven as a thermal camera would see it. */
export function drawThermalImage(): File {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  const colors = Array.from({ length: 256 }, (_, level) => [
    ...PALETTE_CHANNELS.map((channel) => interpolateValue(level / 255, channel)),
    255,
  ]);
  for (let index = 0; index < WIDTH * HEIGHT; index += 1) {
    const heat = getHeat((index % WIDTH) / WIDTH, Math.floor(index / WIDTH) / HEIGHT);
    image.data.set(colors[Math.round(heat * 255)] ?? [], index * 4);
  }
  return new File([new Uint8Array(PNG.sync.write(image))], 'thermal-camera.png', { type: 'image/png' });
}

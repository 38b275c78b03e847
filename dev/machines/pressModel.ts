import { getNoise, getShiftStartTime, interpolateValue, MINUTE_MS, roundTo } from './signals';

const DEFAULT_SPEED = 28;
const STROKES_PER_PART = 8;
const OVERHEAT_CYCLE_MINUTES = 60;

/** Degrees above normal by minute of the cycle. The oil passes 80 °C about a minute after the start. */
const OVERHEAT_CURVE: [number, number][] = [
  [-25, 0],
  [0, 5],
  [1, 13],
  [4, 25],
  [9, 27],
  [14, 2],
  [18, 0],
  [OVERHEAT_CYCLE_MINUTES - 25, 0],
  [OVERHEAT_CYCLE_MINUTES, 5],
];

export type PressModel = ReturnType<typeof createPressModel>;

/** The physical state of a hydraulic press as a function of time. */
export function createPressModel() {
  const startTime = Date.now();
  let speed = DEFAULT_SPEED;
  let counter = { time: 0, partCount: 0 };

  function getPartCount(time: number): number {
    const shiftStartTime = getShiftStartTime(time);
    const base =
      counter.time > shiftStartTime && counter.time <= time
        ? counter
        : { time: shiftStartTime, partCount: 0 };
    return base.partCount + Math.floor((((time - base.time) / MINUTE_MS) * speed) / STROKES_PER_PART);
  }

  function setPartCount(partCount: number): void {
    counter = { time: Date.now(), partCount };
  }

  return {
    getValues(time: number) {
      const overheat = interpolateValue(
        ((time - startTime) / MINUTE_MS) % OVERHEAT_CYCLE_MINUTES,
        OVERHEAT_CURVE,
      );
      return {
        oil_temperature: roundTo(67 + overheat + 3 * getNoise(time, 31), 1),
        pressure: Math.round(182 + 14 * getNoise(time, 32)),
        part_count: getPartCount(time),
      };
    },
    setPartCount,
    setSpeed(newSpeed: number): void {
      setPartCount(getPartCount(Date.now()));
      speed = newSpeed;
    },
  };
}

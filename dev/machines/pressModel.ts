import { getShiftStartTime } from '../../server/dev/demo/shift-clock';
import { getNoise, interpolateValue, MINUTE_MS, roundTo } from './signals';

const DEFAULT_SPEED = 28;
/** At this speed and below, the oil does not overheat. */
const COOL_SPEED = 18;
const COOLING_MINUTES = 1;
const OVERHEAT_CYCLE_MINUTES = 60;

/** Degrees above normal by minute of the cycle. The oil passes 80 °C about a minute after the start. */
const OVERHEAT_CURVE: [number, number][] = [
  [-8, 0],
  [0, 5],
  [1, 13],
  [4, 25],
  [9, 27],
  [14, 2],
  [18, 0],
  [OVERHEAT_CYCLE_MINUTES - 8, 0],
  [OVERHEAT_CYCLE_MINUTES, 5],
];

export type PressModel = ReturnType<typeof createPressModel>;

/** The physical state of a hydraulic press, whose oil cooler fan stalls once an hour, as a function of time. */
export function createPressModel() {
  const startTime = Date.now();
  let speed = DEFAULT_SPEED;
  let speedChange = { time: startTime, previousLoad: 1 };
  let counter = { time: 0, partCount: 0 };

  /** The share of the overheat curve, from 0 to 1, that the speed causes. It lags behind a speed change. */
  function getLoad(time: number): number {
    const targetLoad = interpolateValue(speed, [
      [COOL_SPEED, 0],
      [DEFAULT_SPEED, 1],
    ]);
    return interpolateValue((time - speedChange.time) / MINUTE_MS, [
      [0, speedChange.previousLoad],
      [COOLING_MINUTES, targetLoad],
    ]);
  }

  function getOverheat(time: number): number {
    const minute = (time - startTime) / MINUTE_MS;
    const cycleMinute = minute < 0 ? minute : minute % OVERHEAT_CYCLE_MINUTES;
    return getLoad(time) * interpolateValue(cycleMinute, OVERHEAT_CURVE);
  }

  function getPartCount(time: number): number {
    const shiftStartTime = getShiftStartTime(time);
    const base =
      counter.time > shiftStartTime && counter.time <= time
        ? counter
        : { time: shiftStartTime, partCount: 0 };
    return base.partCount + Math.floor(((time - base.time) / MINUTE_MS) * speed);
  }

  function setPartCount(partCount: number): void {
    counter = { time: Date.now(), partCount };
  }

  return {
    getValues: (time: number) => ({
      oil_temperature: roundTo(67 + getOverheat(time) + 3 * getNoise(time, 31), 1),
      pressure: Math.round(182 + 14 * getNoise(time, 32)),
      part_count: getPartCount(time),
      speed,
    }),
    setPartCount,
    setSpeed(newSpeed: number): void {
      const time = Date.now();
      setPartCount(getPartCount(time));
      speedChange = { time, previousLoad: getLoad(time) };
      speed = newSpeed;
    },
  };
}

import { Asset } from 'expo-asset';

import type { AlarmSound } from '../../src/services/alarmSound';

const alarmSoundAsset: number = require('../../assets/alarm.wav');

export const browserAlarmSound: AlarmSound = {
  async play() {
    // A browser refuses to play sound on a page that nobody has touched yet.
    if (navigator.userActivation.hasBeenActive) await new Audio(Asset.fromModule(alarmSoundAsset).uri).play();
  },
};

import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

const alarmSoundAsset: number = require('../../assets/alarm.wav');

export interface AlarmSound {
  play: () => Promise<void>;
}

export function createNativeAlarmSound(): AlarmSound {
  let player: AudioPlayer | undefined;

  return {
    async play() {
      // Set on every play, because video playback changes the audio session too.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      player ??= createAudioPlayer(alarmSoundAsset);
      await player.seekTo(0);
      player.play();
    },
  };
}

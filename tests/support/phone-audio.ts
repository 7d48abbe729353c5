// The native halves of @siteed/audio-studio and expo-audio. The recorder's own JavaScript runs as it is.
const { DeviceEventEmitter } = require('react-native');

const status = { isRecording: false, isPaused: false, durationMs: 0, size: 0 };

export const microphone = {
  granted: true,
  status,
  /** A tone, in the form that iOS delivers it. */
  hear(seconds) {
    const pcmFloat32 = Array.from({ length: 16_000 }, (_, index) => Math.sin(index / 8) / 2);
    for (let second = 0; second < seconds; second++)
      DeviceEventEmitter.emit('AudioData', { pcmFloat32, deltaSize: 32_000 });
  },
  ring: () => DeviceEventEmitter.emit('onRecordingInterrupted', { reason: 'phoneCall', isPaused: true }),
};

export const audioStudio = {
  __expo_module_name__: 'AudioStudio',
  addListener: (name, listener) => DeviceEventEmitter.addListener(name, listener),
  status: () => status,
  requestPermissionsAsync: async () => ({ granted: microphone.granted }),
  startRecording: async () => Object.assign(status, { isRecording: true }),
  stopRecording: async () => Object.assign(status, { isRecording: false }),
};

const player = { play() {}, pause() {} };
export const expoAudio = {
  setAudioModeAsync: async () => {},
  useAudioPlayer: () => player,
  useAudioPlayerStatus: () => ({ currentTime: 0 }),
};

import { Platform } from 'react-native';

import { AudioModule, RecordingPresets } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PlaybackSource, VoiceClip, VoiceRecorder, VoiceRecording } from '../voiceRecorder';

const SILENCE_DB = -160;
const PLAYBACK_DIRECTORY_NAME = 'voicePlayback';
/** Where expo-audio records, inside the cache directory. */
const RECORDING_DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

/** Mono AAC at 32 kbit/s: five minutes take about 1.2 MB. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

async function startRecording(): Promise<VoiceRecording> {
  const { ios, android, web: _web, ...commonOptions } = RECORDING_OPTIONS;
  // The constructor takes the current platform's options at the top level.
  const recorder = new AudioModule.AudioRecorder({
    ...commonOptions,
    ...(Platform.OS === 'ios' ? ios : android),
  });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }

  return {
    getLevelDb: () => recorder.getStatus().metering ?? SILENCE_DB,
    async stop() {
      const file = new File(recorder.uri ?? '');
      try {
        await recorder.stop();
        return { bytes: await file.bytes(), mimeType: 'audio/mp4' };
      } finally {
        recorder.release();
        if (file.exists) file.delete();
      }
    },
  };
}

function createPlaybackSource({ bytes, mimeType }: VoiceClip): PlaybackSource {
  const extension = mimeType === 'audio/mp4' ? 'm4a' : 'webm';
  const file = new File(Paths.cache, PLAYBACK_DIRECTORY_NAME, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(bytes);
  return {
    uri: file.uri,
    release() {
      if (file.exists) file.delete();
    },
  };
}

function deleteTemporaryFiles(): void {
  for (const name of [PLAYBACK_DIRECTORY_NAME, RECORDING_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export function createVoiceRecorder(): VoiceRecorder {
  return { startRecording, createPlaybackSource, deleteTemporaryFiles };
}

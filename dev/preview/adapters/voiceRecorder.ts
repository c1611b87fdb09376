import type { VoiceRecorder, VoiceRecording } from '../../../src/platform/voiceRecorder';

const MIME_TYPE = 'audio/webm';

async function startRecording(): Promise<VoiceRecording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream, { mimeType: MIME_TYPE, audioBitsPerSecond: 32_000 });
  const recordedBlob = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();

  return {
    getLevelDb() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    },
    async stop() {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      await audioContext.close();
      return {
        bytes: new Uint8Array(await (await recordedBlob).arrayBuffer()),
        mimeType: MIME_TYPE,
      };
    },
  };
}

/** A browser keeps recordings in memory, so it has no files to delete. */
export function createVoiceRecorder(): VoiceRecorder {
  return {
    startRecording,
    createPlaybackSource({ bytes, mimeType }) {
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    deleteTemporaryFiles() {},
  };
}

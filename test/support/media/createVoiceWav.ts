const SAMPLE_RATE = 16_000;
const DURATION_SECONDS = 4;
const SYLLABLES_PER_SECOND = 4;
const HARMONIC_COUNT = 12;

/** A vowel with a gliding pitch, in syllables. Noise suppression would remove a steady tone. */
function getSample(seconds: number) {
  const phase = 2 * Math.PI * 160 * seconds + 40 * Math.sin(2 * Math.PI * 0.75 * seconds);
  const envelope = Math.abs(Math.sin(Math.PI * SYLLABLES_PER_SECOND * seconds));
  let sum = 0;
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++)
    sum += Math.sin(harmonic * phase) / harmonic;
  return 0.25 * envelope * sum;
}

/** A 16-bit mono WAV file for Chromium's fake microphone, which plays it in a loop. */
export function createVoiceWav() {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE * DURATION_SECONDS },
    (_, index) => 0x7fff * getSample(index / SAMPLE_RATE),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

// Synthesizes the sound effects in src/assets/sounds. The output is deterministic.
const fs = require('node:fs');
const path = require('node:path');
const seedrandom = require('seedrandom');

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/sounds');
const SAMPLE_RATE_HZ = 24_000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const WAV_HEADER_BYTES = 44;
const ATTACK_SECONDS = 0.004;
const RELEASE_FRACTION = 0.3;
const NOTE_HZ = {C5: 523.25, E5: 659.26, G5: 783.99, A5: 880, C6: 1046.5, E6: 1318.51, G6: 1567.98};

// A timbre is a list of sine partials; each falls by a factor of e `decay` times during the tone.
const MARIMBA = [
  {ratio: 1, gain: 1, decay: 4},
  {ratio: 2, gain: 0.12, decay: 7},
  {ratio: 4, gain: 0.14, decay: 18},
];
const BELL = [
  {ratio: 1, gain: 1, decay: 4},
  {ratio: 2.01, gain: 0.2, decay: 6},
  {ratio: 3, gain: 0.06, decay: 10},
];
const WOOD_BLOCK = [
  {ratio: 1, gain: 1, decay: 7},
  {ratio: 1.7, gain: 0.5, decay: 10},
  {ratio: 2.9, gain: 0.3, decay: 14},
];

function toSampleCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

/** Rises smoothly from 0 to 1 as `progress` does, then stays at 1. */
function getFadeGain(progress) {
  return Math.sin((Math.min(progress, 1) * Math.PI) / 2) ** 2;
}

/** Samples `getAmplitude(timeSeconds, progress)`, faded at both ends so that it cannot click. */
function createSignal(durationSeconds, getAmplitude) {
  const sampleCount = toSampleCount(durationSeconds);
  return Array.from({length: sampleCount}, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const progress = index / (sampleCount - 1);
    const attackGain = getFadeGain(timeSeconds / ATTACK_SECONDS);
    const releaseGain = getFadeGain((1 - progress) / RELEASE_FRACTION);
    return getAmplitude(timeSeconds, progress) * attackGain * releaseGain;
  });
}

function createTone(timbre, frequencyHz, durationSeconds) {
  return createSignal(durationSeconds, (timeSeconds, progress) => {
    const phase = 2 * Math.PI * frequencyHz * timeSeconds;
    return timbre
      .map(({ratio, gain, decay}) => gain * Math.exp(-decay * progress) * Math.sin(phase * ratio))
      .reduce((sum, amplitude) => sum + amplitude);
  });
}

/** Returns noise through a state-variable band-pass filter that moves from `startHz` to `endHz`. */
function createNoiseSweep(startHz, endHz, durationSeconds) {
  const damping = 0.45;
  const getRandom = seedrandom('noise');
  let lowPass = 0;
  let bandPass = 0;
  let output = 0;
  return createSignal(durationSeconds, (_, progress) => {
    const centerHz = startHz + (endHz - startHz) * progress;
    const coefficient = 2 * Math.sin((Math.PI * centerHz) / SAMPLE_RATE_HZ);
    lowPass += coefficient * bandPass;
    bandPass += coefficient * (getRandom() - 0.5 - lowPass - damping * bandPass);
    // A one-pole low-pass removes the remaining hiss.
    output += coefficient * (bandPass - output);
    return output * Math.sin(Math.PI * progress) ** 2;
  });
}

/** Sums `signals`, starting each one `intervalSeconds` after the previous one. */
function mixSignals(signals, intervalSeconds) {
  const samples = [];
  signals.forEach((signal, signalIndex) => {
    const offset = toSampleCount(signalIndex * intervalSeconds);
    signal.forEach((sample, index) => {
      samples[offset + index] = (samples[offset + index] ?? 0) + sample;
    });
  });
  return Array.from(samples, sample => sample ?? 0);
}

function createArpeggio(timbre, notes, {intervalSeconds, noteSeconds}) {
  const tones = notes.map(note => createTone(timbre, NOTE_HZ[note], noteSeconds));
  return mixSignals(tones, intervalSeconds);
}

function createFanfare() {
  const melodyNotes = ['C5', 'E5', 'G5', 'C6', 'A5', 'G5'];
  const intervalSeconds = 0.11;
  const melody = createArpeggio(MARIMBA, melodyNotes, {intervalSeconds, noteSeconds: 0.4});
  const chord = createArpeggio(BELL, ['C5', 'C6', 'E6', 'G6'], {
    intervalSeconds: 0.05,
    noteSeconds: 1,
  });
  return mixSignals(
    [melody, chord.map(sample => sample * 0.6)],
    melodyNotes.length * intervalSeconds,
  );
}

/** Encodes `samples` as mono 16-bit PCM, scaled so that the loudest is `peak` of full scale. */
function encodeWav(samples, peak) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);

  const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  samples.forEach((sample, index) => {
    const value = Math.round((sample / maxAmplitude) * peak * MAX_SAMPLE_VALUE);
    buffer.writeInt16LE(value, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return buffer;
}

// Sounds that play on every move have the lowest peaks.
const SOUNDS = {
  turn: {peak: 0.25, samples: createNoiseSweep(500, 1300, 0.22)},
  snap: {peak: 0.35, samples: createTone(WOOD_BLOCK, NOTE_HZ.E5, 0.1)},
  capture: {
    peak: 0.4,
    samples: createArpeggio(MARIMBA, ['G5', 'C6'], {intervalSeconds: 0.07, noteSeconds: 0.2}),
  },
  star: {
    peak: 0.4,
    samples: createArpeggio(BELL, ['C6', 'G6'], {intervalSeconds: 0.06, noteSeconds: 0.45}),
  },
  stage: {
    peak: 0.45,
    samples: createArpeggio(MARIMBA, ['C5', 'E5', 'G5', 'C6'], {
      intervalSeconds: 0.1,
      noteSeconds: 0.55,
    }),
  },
  celebration: {peak: 0.5, samples: createFanfare()},
};

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const [name, {samples, peak}] of Object.entries(SOUNDS)) {
  const wav = encodeWav(samples, peak);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wav);
  console.log(`${name}.wav: ${wav.length} bytes`);
}

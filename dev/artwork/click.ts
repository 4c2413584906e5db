const SAMPLE_RATE = 22_050;
const SECONDS = 0.09;
/** Low enough for older ears, and high enough for a phone's small speaker. */
const PITCH_HZ = 1_200;
const DECAY_PER_SECOND = 55;

/** The CPR click, as a mono 16-bit WAV file: a tone that dies away at once. */
export function clickSound(): Buffer {
  const samples = Int16Array.from({ length: SAMPLE_RATE * SECONDS }, (_, index) => {
    const time = index / SAMPLE_RATE;
    return 0x7fff * Math.sin(2 * Math.PI * PITCH_HZ * time) * Math.exp(-DECAY_PER_SECOND * time);
  });
  const monoPcm = [Uint16Array.of(1, 1), Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * 2), Uint16Array.of(2, 16)];
  return chunk("RIFF", [Buffer.from("WAVE"), chunk("fmt ", monoPcm.map(bytes)), chunk("data", [bytes(samples)])]);
}

const bytes = (numbers: ArrayBufferView) => Buffer.from(numbers.buffer);

function chunk(name: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), bytes(Uint32Array.of(body.length)), body]);
}

import { readFileSync } from 'node:fs';

const SAMPLES_A_SECOND = 8000;
const NOTES_HZ = [262, 330, 392, 440, 392, 294, 330, 220];

/** Slow chimes as a WAV file. */
export function chimes(seconds) {
  const count = seconds * SAMPLES_A_SECOND;
  const wav = Buffer.alloc(44 + 2 * count);
  wav.write('RIFF....WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  // Format length; PCM and one channel; sample rate; bytes a second; bytes and bits a sample.
  [16, 0x10001, SAMPLES_A_SECOND, 2 * SAMPLES_A_SECOND, 0x100002].forEach((value, index) =>
    wav.writeUInt32LE(value, 16 + 4 * index),
  );
  wav.write('data', 36);
  wav.writeUInt32LE(2 * count, 40);
  for (let sample = 0; sample < count; sample++) {
    const time = sample / SAMPLES_A_SECOND;
    const tone = Math.sin(2 * Math.PI * NOTES_HZ[Math.floor(time) % NOTES_HZ.length] * time);
    wav.writeInt16LE(Math.round(5000 * tone * Math.exp(-6 * (time % 1))), 44 + 2 * sample);
  }
  return wav;
}

/** Six seconds of drawn waves. */
export const tideVideo = () => readFileSync(new URL('tide.webm', import.meta.url));

/** A handler for a recording. A player can seek only in what is served in ranges. */
export const servedInRanges = (type, bytes) => (request) => {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range) ?? [];
  if (!first) return { type, body: bytes, headers: { 'accept-ranges': 'bytes' } };
  const end = Math.min(Number(last || Infinity), bytes.length - 1);
  const headers = { 'content-range': `bytes ${first}-${end}/${bytes.length}` };
  return { status: 206, type, headers, body: bytes.subarray(Number(first), end + 1) };
};

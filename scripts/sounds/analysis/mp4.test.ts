import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SOUNDS_DIRECTORY } from '../pipeline/paths';
import { parseMp4Layout } from './mp4';

test('reads the edit list and the format of a shipped sound', () => {
  const layout = parseMp4Layout(readFileSync(join(SOUNDS_DIRECTORY, 'pink-noise.m4a')));
  expect(layout).toMatchObject({
    movieTimescale: 48_000,
    edits: [{ duration: (layout.packetCount - 1) * 1024, mediaTime: 1024 }],
    channelCount: 2,
    sampleRate: 48_000,
    objectType: 2,
  });
});

test('names the missing box of a file that is not MP4', () => {
  expect(() => parseMp4Layout(Buffer.from('not an MP4 file'))).toThrow('MP4 box "moov" is missing');
});

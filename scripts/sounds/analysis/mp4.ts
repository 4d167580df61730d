export interface Mp4Layout {
  movieTimescale: number;
  /** Durations are in the movie's timescale, media times in samples. */
  edits: { duration: number; mediaTime: number }[];
  packetCount: number;
  channelCount: number;
  sampleRate: number;
  /** MPEG-4 audio object type; 2 is AAC-LC. */
  objectType: number;
}

const BOX_HEADER_SIZE = 8;
const EDIT_SIZE = 12;
const SAMPLE_TABLE_PATH = ['moov', 'trak', 'mdia', 'minf', 'stbl'];
/** Version, flags and entry count of `stsd`. */
const SAMPLE_DESCRIPTION_HEADER_SIZE = 8;
const AUDIO_ENTRY_SIZE = 28;
/** The tag of the decoder configuration, and the length prefix as ffmpeg writes it. */
const DECODER_CONFIG_MARKER = Buffer.from([0x05, 0x80, 0x80, 0x80]);

/** Returns the payload of the box at `path`, a list of nested box types. */
function findBox(container: Buffer, path: string[]): Buffer {
  const [type, ...childPath] = path;
  let offset = 0;
  while (offset + BOX_HEADER_SIZE <= container.length) {
    const size = Math.max(BOX_HEADER_SIZE, container.readUInt32BE(offset));
    if (container.toString('latin1', offset + 4, offset + BOX_HEADER_SIZE) === type) {
      const payload = container.subarray(offset + BOX_HEADER_SIZE, offset + size);
      return childPath.length === 0 ? payload : findBox(payload, childPath);
    }
    offset += size;
  }
  throw new Error(`MP4 box "${type}" is missing`);
}

/** Reads the first track of an MP4 file with version 0 boxes (ISO/IEC 14496-12). */
export function parseMp4Layout(file: Buffer): Mp4Layout {
  const editList = findBox(file, ['moov', 'trak', 'edts', 'elst']);
  const sampleTable = findBox(file, SAMPLE_TABLE_PATH);
  const descriptions = findBox(sampleTable, ['stsd']).subarray(SAMPLE_DESCRIPTION_HEADER_SIZE);
  const audioEntry = findBox(descriptions, ['mp4a']);
  const descriptors = findBox(audioEntry.subarray(AUDIO_ENTRY_SIZE), ['esds']);
  const configOffset =
    descriptors.indexOf(DECODER_CONFIG_MARKER) + DECODER_CONFIG_MARKER.length + 1;
  return {
    movieTimescale: findBox(file, ['moov', 'mvhd']).readUInt32BE(12),
    edits: Array.from({ length: editList.readUInt32BE(4) }, (_, index) => ({
      duration: editList.readUInt32BE(8 + index * EDIT_SIZE),
      mediaTime: editList.readInt32BE(12 + index * EDIT_SIZE),
    })),
    packetCount: findBox(sampleTable, ['stsz']).readUInt32BE(8),
    channelCount: audioEntry.readUInt16BE(16),
    sampleRate: audioEntry.readUInt16BE(24),
    objectType: descriptors.readUInt8(configOffset) >> 3,
  };
}

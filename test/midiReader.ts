// A Standard MIDI File reader that shares no code with the writer. It accepts only meta events and
// note messages, and throws on an overlapping, unmatched or hanging note.

const META_STATUS = 0xff;
const TRACK_NAME_TYPE = 0x03;

function readTrack(chunk: Buffer) {
  const track = { name: '', endTick: 0, notes: [] };
  const soundingNotes = new Map();
  let offset = 0;

  function readVariableLength() {
    let value = 0;
    do value = (value << 7) | (chunk[offset] & 0x7f);
    while (chunk[offset++] & 0x80);
    return value;
  }

  while (offset < chunk.length) {
    const tick = (track.endTick += readVariableLength());
    const status = chunk[offset++];
    if (status === META_STATUS) {
      const metaType = chunk[offset++];
      const byteCount = readVariableLength();
      if (metaType === TRACK_NAME_TYPE)
        track.name = chunk.toString('utf8', offset, offset + byteCount);
      offset += byteCount;
      continue;
    }
    const [midi, velocity] = chunk.subarray(offset, (offset += 2));
    const soundingNote = soundingNotes.get(midi);
    if (status >> 4 === 0x9 && velocity > 0 && !soundingNote) {
      const note = { midi, velocity, channel: status & 0x0f, startTick: tick };
      soundingNotes.set(midi, note);
      track.notes.push(note);
    } else if (status >> 4 === 0x8 && soundingNote) {
      soundingNote.endTick = tick;
      soundingNotes.delete(midi);
    } else {
      throw new Error(`Unexpected status ${status} for note ${midi} at tick ${tick}`);
    }
  }
  if (soundingNotes.size > 0) throw new Error(`No note-off for notes ${[...soundingNotes.keys()]}`);
  return track;
}

export function readMidiTracks(bytes: Uint8Array) {
  const file = Buffer.from(bytes);
  const tracks = [];
  for (let offset = 0; offset < file.length;) {
    const endOffset = offset + 8 + file.readUInt32BE(offset + 4);
    if (file.toString('ascii', offset, offset + 4) === 'MTrk') {
      tracks.push(readTrack(file.subarray(offset + 8, endOffset)));
    }
    offset = endOffset;
  }
  return tracks;
}

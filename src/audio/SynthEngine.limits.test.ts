import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { TRACK_INDICES, WAVEFORMS } from '@/src/session/model';
import { denormalizeValue, NUMERIC_PATCH_FIELDS, PATCH_RANGES } from '@/src/session/ranges';
import {
  expectSilence,
  expectWithinNativeLimits,
  findSoundingPitches,
} from '@/test/audio/assertions';
import { listPitches, SINE_PATCH, startEngine } from '@/test/audio/EngineHarness';
import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';

const renderAudio = setUpOfflineRenderer();
const GRAPH_METHODS = ['create', 'connect', 'start'];

describe('the graph', () => {
  const { commands } = startEngine().context;
  const findCommands = (method) => commands.filter((command) => command.method === method);

  test('takes under half of the 1024 graph changes that block the native JS thread', () => {
    expect(GRAPH_METHODS.flatMap(findCommands).length).toBeLessThan(512);
  });

  test('connects no node to two nodes', () => {
    const sourceIds = findCommands('connect')
      .filter(({ args }) => !args[0].includes('.'))
      .map(({ targetId }) => targetId);
    expect(new Set(sourceIds).size).toBe(sourceIds.length);
  });

  test('starts every source exactly once', () => {
    const sources = findCommands('create').filter(({ args }) =>
      ['Oscillator', 'ConstantSource'].includes(args[0]),
    );
    const listIds = (list) => list.map(({ targetId }) => targetId).sort();
    expect(listIds(findCommands('start'))).toEqual(listIds(sources));
  });

  test('uses all four waveforms before the first source starts', () => {
    const types = commands
      .slice(0, commands.indexOf(findCommands('start')[0]))
      .filter(({ args }) => args[0] === 'type')
      .map(({ args }) => args[1]);
    expect(new Set(types)).toEqual(new Set(['sine', 'triangle', 'sawtooth', 'square']));
  });
});

test.each([
  ...NUMERIC_PATCH_FIELDS.map((field) => [
    field,
    ({ engine }) => engine.setPatch({ ...SINE_PATCH, [field]: NaN }),
  ]),
  ['midi', (harness) => harness.playNote(NaN)],
  ['velocity', (harness) => harness.playNote(60, { velocity: NaN })],
  ['startTime', (harness) => harness.playNote(60, { startTime: NaN })],
  ['endTime', ({ engine }) => engine.noteOff(1, NaN)],
  ['time', ({ engine }) => engine.scheduleClick(NaN, true)],
  ['gain', ({ engine }) => engine.setTrackGain(0, NaN)],
  ['tempoBpm', ({ engine }) => engine.setTempo(NaN)],
] as [string, (harness) => void][])('a NaN %s throws and reaches no node', (name, callEngine) => {
  const harness = startEngine();
  const commandCount = harness.context.commands.length;
  expect(() => callEngine(harness)).toThrow(new RegExp(`^${name} must be .* received NaN$`));
  harness.advanceTo(0.1);
  expect(harness.context.commands).toHaveLength(commandCount);
});

test('1000 notes scheduled in one task stay within the native limits and are all written', () => {
  const harness = startEngine();
  for (let index = 0; index < 1000; index++) {
    const startTime = 0.1 + index / 200;
    harness.playNote(30 + (index % 60), { source: 0, startTime, endTime: startTime + 0.04 });
  }
  harness.advanceTo(5.5);
  const onsets = harness.context.commands.filter(
    ({ targetId, method, args }) =>
      targetId.endsWith('.frequency') && method === 'setValueAtTime' && args[1] > 0,
  );
  expect(new Set(onsets.map(({ args }) => args[1])).size).toBe(1000);
  expect(harness.clock.pendingTimerCount).toBe(0);
  expectWithinNativeLimits(harness);
});

test.each(['noteOff', 'cancelNote', 'stopAll'])(
  '%s ends a note although its commands arrive after the onset',
  async (method) => {
    const harness = startEngine({ releaseMs: 10 });
    const { commands } = harness.context;
    const noteId = harness.playNote(60, { source: 0, startTime: 0.12, endTime: 0.2 });
    harness.advanceTo(0.1);
    const commandCount = commands.length;
    harness.engine[method](noteId);
    harness.advanceTo(0.17);
    for (const command of commands.slice(commandCount)) command.frame = harness.context.frame;
    expectSilence((await renderAudio(harness, 0.3)).slice(0.18));
  },
);

test('of 200 simultaneous notes, which exceed the command limit, the last 16 sound', async () => {
  const harness = startEngine();
  const pitches = listPitches(20, 60, 2);
  for (let index = 0; index < 200; index++) harness.playNote(pitches[index % 20]);
  harness.advanceTo(0.05);
  const signal = await renderAudio(harness, 0.3);
  expect(findSoundingPitches(signal.slice(0.03), pitches)).toEqual(pitches.slice(4));
  expectWithinNativeLimits(harness);
});

test('a ten-finger slide at 120 Hz stays within the native limits', () => {
  const harness = startEngine({
    attackMs: 50,
    releaseMs: 4000,
    cutoffHz: 2000,
    filterEnvAmount: 1,
  });
  let noteIds: number[] = [];
  for (let index = 0; index < 120; index++) {
    harness.advanceTo(index / 120);
    noteIds.forEach((noteId) => harness.engine.noteOff(noteId));
    noteIds = listPitches(10, 30 + (index % 7), 7).map((midi) => harness.playNote(midi));
  }
  expectWithinNativeLimits(harness);
});

test('any call sequence ends in silence, below full scale and within the native limits', async () => {
  const position = fc.nat(100).map((percent) => percent / 100);
  const delay = fc.option(
    fc.integer({ min: -20, max: 250 }).map((ms) => ms / 1000),
    { nil: undefined, freq: 2 },
  );
  const action = fc.record({
    name: fc.constantFrom(
      'playChord',
      'playChord',
      'advance',
      'advance',
      'stall',
      'noteOff',
      'cancelNote',
      'cancelScheduled',
      'setField',
      'setWaveform',
      'setGain',
      'scheduleClick',
      'interrupt',
    ),
    source: fc.constantFrom('touch' as const, 'arpeggio' as const, ...TRACK_INDICES),
    field: fc.constantFrom(...NUMERIC_PATCH_FIELDS),
    index: fc.nat(19),
    position,
    delay,
  });

  const property = fc.asyncProperty(
    fc.array(action, { minLength: 30, maxLength: 80 }),
    async (actions) => {
      const patch = { ...SINE_PATCH, cutoffHz: 2000, filterEnvAmount: 0.9 };
      const harness = startEngine(patch);
      const { engine, context } = harness;
      const buildCommandCount = context.commands.length;
      const noteIds = [harness.playNote(60)];
      for (const { name, source, field, index, position, delay } of actions) {
        const now = engine.getCurrentTime();
        const time = delay === undefined ? undefined : now + delay;
        const noteId = noteIds.at(-1 - (index % noteIds.length))!;
        const handlers = {
          playChord: () =>
            noteIds.push(
              ...listPitches(index + 1, 40 + index, 2).map((midi) =>
                harness.playNote(midi, { source, startTime: time }),
              ),
            ),
          advance: () => harness.advanceTo(now + position / 10),
          stall: () => harness.advanceTo(now + position / 4, { isStalled: true }),
          noteOff: () => engine.noteOff(noteId, time),
          cancelNote: () => engine.cancelNote(noteId),
          cancelScheduled: () => engine.cancelScheduledNotes(time ?? now),
          setField: () =>
            engine.setPatch(
              Object.assign(patch, { [field]: denormalizeValue(position, PATCH_RANGES[field]) }),
            ),
          setWaveform: () =>
            engine.setPatch(Object.assign(patch, { waveform: WAVEFORMS[index % 4] })),
          setGain: () => engine.setTrackGain(TRACK_INDICES[index % 4], 1.25 * position),
          scheduleClick: () => engine.scheduleClick(time ?? now, index % 2 === 0),
          interrupt: () => {
            context.state = 'suspended';
            engine.start();
          },
        };
        handlers[name]();
      }
      noteIds.forEach((noteId) => engine.noteOff(noteId));
      const silentTime = engine.getCurrentTime() + 0.35 + patch.releaseMs / 1000;
      harness.advanceTo(silentTime);

      const signal = await renderAudio(harness, silentTime + 0.05);
      expectSilence(signal.slice(silentTime));
      expect(signal.getPeak()).toBeLessThan(1);
      expectWithinNativeLimits(harness);
      expect(
        context.commands
          .slice(buildCommandCount)
          .filter(({ method }) => GRAPH_METHODS.includes(method)),
      ).toEqual([]);
    },
  );
  await fc.assert(property, { numRuns: 15, endOnFailure: true });
});

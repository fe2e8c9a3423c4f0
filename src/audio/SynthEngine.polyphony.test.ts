import { describe, expect, test } from 'vitest';

import {
  expectNoClick,
  expectSilence,
  expectWithinNativeLimits,
  findSoundingPitches,
} from '@/test/audio/assertions';
import { DenseLoop, getStepPitches, STEP_SECONDS } from '@/test/audio/DenseLoop';
import { listPitches, SINE_AMPLITUDE, SINE_PATCH, startEngine } from '@/test/audio/EngineHarness';
import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';

const renderAudio = setUpOfflineRenderer();
const PITCHES = listPitches(18, 45, 1);

function holdSixteenNotes() {
  const harness = startEngine();
  const noteIds = PITCHES.slice(0, 16).map((midi) => harness.playNote(midi));
  return { harness, noteIds };
}

describe('voice stealing', () => {
  test('a 17th note steals the oldest voice at its own start time, with no click', async () => {
    const { harness } = holdSixteenNotes();
    harness.playNote(PITCHES[16], { source: 0, startTime: 0.5 });
    const signal = await renderAudio(harness, 1);
    expect(findSoundingPitches(signal.slice(0.05, 0.5), PITCHES)).toEqual(PITCHES.slice(0, 16));
    expect(findSoundingPitches(signal.slice(0.505), PITCHES)).toEqual(PITCHES.slice(1, 17));
    expectNoClick(signal);
  });

  test('a stolen release tail fades in 5 ms', async () => {
    const harness = startEngine({ releaseMs: 4000 });
    harness.playNote(93, { endTime: 0.1 });
    for (const midi of PITCHES.slice(0, 16))
      harness.playNote(midi, { startTime: 0.2, velocity: 0 });
    const [sound] = (await renderAudio(harness, 0.3)).findSounds();
    expect(sound.endTime).toBeCloseTo(0.205, 3);
  });

  test('steals follow start time, not call order', async () => {
    const { harness } = holdSixteenNotes();
    harness.playNote(PITCHES[17], { source: 0, startTime: 0.6 });
    harness.advanceTo(0.1);
    harness.playNote(PITCHES[16]);
    const signal = await renderAudio(harness, 1.1);
    expect(findSoundingPitches(signal.slice(0.15, 0.6), PITCHES)).toEqual(PITCHES.slice(1, 17));
    expect(findSoundingPitches(signal.slice(0.61), PITCHES)).toEqual(PITCHES.slice(2));
  });

  test('cancelScheduledNotes restores the voices that would have been stolen or replaced', async () => {
    const { harness } = holdSixteenNotes();
    harness.playNote(PITCHES[16], { startTime: 0.2 });
    harness.playNote(PITCHES[5], { startTime: 0.25 });
    harness.engine.cancelScheduledNotes(0);
    const signal = await renderAudio(harness, 0.8);
    expect(findSoundingPitches(signal.slice(0.3), PITCHES)).toEqual(PITCHES.slice(0, 16));
  });

  test('a planned steal is dropped when another voice ends first', async () => {
    const { harness, noteIds } = holdSixteenNotes();
    harness.playNote(PITCHES[16], { source: 0, startTime: 0.4 });
    harness.engine.noteOff(noteIds[15]);
    const signal = await renderAudio(harness, 0.9);
    expect(findSoundingPitches(signal.slice(0.41), PITCHES)).toEqual([
      ...PITCHES.slice(0, 15),
      PITCHES[16],
    ]);
  });

  test('a six-note arpeggio with a 4 s release leaves 10 held notes sounding', async () => {
    const harness = startEngine({ releaseMs: 4000 });
    const heldPitches = PITCHES.slice(0, 10);
    for (const midi of heldPitches) harness.playNote(midi);
    for (let step = 0; step < 24; step++) {
      const startTime = harness.advanceTo(step * 0.05) + 0.1;
      harness.playNote(PITCHES[12 + (step % 6)], {
        source: 'arpeggio',
        startTime,
        endTime: startTime + 0.04,
      });
    }
    const signal = await renderAudio(harness, 1.8);
    expect(findSoundingPitches(signal.slice(1.3), heldPitches)).toEqual(heldPitches);
    expectNoClick(signal);
  });

  test('one pitch from two sources uses two voices', async () => {
    const harness = startEngine({ releaseMs: 10 });
    harness.playNote(69);
    harness.playNote(69, { source: 0, startTime: 0.1, endTime: 0.2 });
    const signal = await renderAudio(harness, 0.4);
    expect(signal.slice(0.25).getAmplitude(69)).toBeCloseTo(SINE_AMPLITUDE, 3);
  });
});

test('cancelScheduledNotes keeps the notes that start before fromTime', async () => {
  const harness = startEngine();
  harness.playNote(60, { source: 0, startTime: 0.1 });
  harness.playNote(64, { source: 0, startTime: 0.2 });
  harness.engine.cancelScheduledNotes(0.2);
  const signal = await renderAudio(harness, 0.5);
  expect(findSoundingPitches(signal.slice(0.25), [60, 64])).toEqual([60]);
});

describe('16 notes on every step at 240 BPM', () => {
  function expectStepSounds(signal, loop, step) {
    const startTime = loop.getStepTime(step);
    const stepSignal = signal.slice(startTime + 0.005, startTime + STEP_SECONDS);
    const candidates = [...getStepPitches(0), ...getStepPitches(1)];
    expect(findSoundingPitches(stepSignal, candidates), `step ${step}`).toEqual(
      getStepPitches(step),
    );
  }

  test('every note sounds while the loop is rescheduled and the patch changes at 60 Hz', async () => {
    const harness = startEngine();
    const loop = new DenseLoop(harness, 16);
    for (let time = 0; time < 1.2; time += 1 / 60) {
      harness.advanceTo(time);
      loop.rescheduleLookahead();
      harness.engine.setTrackGain(0, 1 - time / 10);
      harness.engine.setPatch({
        ...SINE_PATCH,
        releaseMs: 100 + 100 * time,
        cutoffHz: 9000 + 1000 * time,
        filterEnvAmount: 0.3,
        filterEnvDecayMs: 50,
      });
    }
    const signal = await renderAudio(harness, 1.5);
    for (let step = 0; step < loop.stepCount; step++) expectStepSounds(signal, loop, step);
    expectSilence(signal.slice(1.4));
    expectWithinNativeLimits(harness);
  });

  test('every note sounds through a 150 ms stall of the JS thread', async () => {
    const harness = startEngine();
    const loop = new DenseLoop(harness, 12);
    for (let time = 0; time < 1; time += 0.025) {
      const isStalled = time > 0.3 && time < 0.46;
      harness.advanceTo(time, { isStalled });
      if (!isStalled) loop.scheduleLookahead();
    }
    const signal = await renderAudio(harness, 1);
    for (let step = 0; step < loop.stepCount; step++) expectStepSounds(signal, loop, step);
  });

  test('notes deferred by the command budget sound at their pitch after a stall', async () => {
    const harness = startEngine({ releaseMs: 1000 });
    const loop = new DenseLoop(harness, 3);
    for (let count = 0; count < 5; count++) loop.rescheduleLookahead();
    harness.advanceTo(loop.getStepTime(2) + 0.01, { isStalled: true });
    harness.advanceTo(0.5);
    const signal = await renderAudio(harness, 1.4);
    // Step 4 has the pitches of step 2, whose release tails still sound.
    expectStepSounds(signal, loop, 4);
    expectSilence(signal.slice(1.3));
    expectWithinNativeLimits(harness);
  });
});

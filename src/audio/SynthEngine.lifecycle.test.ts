import { setImmediate as flushPromises } from 'node:timers/promises';

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { expectSilence, findSoundingPitches } from '@/test/audio/assertions';
import {
  EngineHarness,
  OUTPUT_LATENCY_SECONDS,
  SINE_AMPLITUDE,
  SINE_PATCH,
  startEngine,
} from '@/test/audio/EngineHarness';
import { setUpOfflineRenderer } from '@/test/audio/offlineRenderer';
import { RecordingContext } from '@/test/audio/RecordingContext';

const renderAudio = setUpOfflineRenderer();

function throwDeviceError(): never {
  throw new Error('audio device is unavailable');
}

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => void vi.restoreAllMocks());

describe('start', () => {
  test('opens the device on the first call only', () => {
    const { engine, contexts } = new EngineHarness();
    engine.setPatch(SINE_PATCH);
    expect([contexts.length, engine.isRunning(), engine.getOutputLatency()]).toEqual([0, false, 0]);
    engine.start();
    engine.start();
    expect([contexts.length, engine.isRunning(), engine.getOutputLatency()]).toEqual([
      1,
      true,
      OUTPUT_LATENCY_SECONDS,
    ]);
  });

  test('leaves the engine silent after a failure, and retries on the next call', async () => {
    const harness = new EngineHarness();
    const { engine } = harness;
    vi.spyOn(harness, 'createContext').mockImplementationOnce(throwDeviceError);
    engine.start();
    engine.setPatch(SINE_PATCH);
    engine.scheduleClick(0.1, true);
    harness.playNote(60);
    expect(engine.isRunning()).toBe(false);

    engine.start();
    harness.playNote(67);
    expect(findSoundingPitches(await renderAudio(harness, 0.3), [60, 67, 93])).toEqual([67]);
  });

  test('closes a context whose graph cannot be built', () => {
    const harness = new EngineHarness();
    harness.createContext = () =>
      Object.assign(new RecordingContext(), { createGain: throwDeviceError });
    harness.engine.start();
    expect(harness.context.state).toBe('closed');
  });

  test('replaces a context that fails to resume, keeping the clock, settings and live note', async () => {
    const harness = startEngine();
    harness.engine.setTrackGain(2, 0.5);
    harness.advanceTo(3);
    const failureTime = harness.engine.getCurrentTime();
    harness.context.state = 'suspended';
    vi.spyOn(harness, 'resumeContext').mockRejectedValueOnce(new Error('resume failed'));
    harness.engine.start();
    harness.playNote(60);
    await flushPromises();

    expect(harness.contexts.map(({ state }) => state)).toEqual(['closed', 'running']);
    expect(harness.engine.getCurrentTime()).toBe(failureTime);
    harness.playNote(72, { source: 2, startTime: failureTime + 0.1 });
    const signal = (await renderAudio(harness, 0.3)).slice(0.11);
    expect(signal.getAmplitude(60)).toBeCloseTo(SINE_AMPLITUDE, 3);
    expect(signal.getAmplitude(72)).toBeCloseTo(SINE_AMPLITUDE / 2, 3);
  });

  test('opens at most one context in 2 s while every resume fails', async () => {
    const harness = startEngine();
    harness.context.state = 'suspended';
    harness.resumeContext = async () => throwDeviceError();
    const contextCounts = [];
    for (const delayMs of [2000, 100, 100, 1800]) {
      harness.clock.advanceTime(delayMs);
      harness.engine.start();
      await flushPromises();
      contextCounts.push(harness.contexts.length);
    }
    expect(contextCounts).toEqual([2, 2, 2, 3]);
    expect(harness.contexts.slice(0, 2).map(({ state }) => state)).toEqual(['closed', 'closed']);
  });
});

describe('while autoplay is blocked and resume() does not settle', () => {
  test.each([
    ['a held note sounds', () => {}, 1, 0.5],
    ['a recent tap sounds and ends', (harness, noteId) => harness.engine.noteOff(noteId), 1, 0.285],
    [
      'an old tap is dropped',
      (harness, noteId) => {
        harness.engine.noteOff(noteId);
        harness.clock.advanceTime(1000);
      },
      0,
      0,
    ],
    ['a cancelled note is dropped', (harness, noteId) => harness.engine.cancelNote(noteId), 0, 0],
    ['stopAll drops the note', (harness) => harness.engine.stopAll(), 0, 0],
  ])('%s on user activation', async (_title, endNote, expectedSoundCount, expectedEndTime) => {
    const harness = new EngineHarness();
    vi.spyOn(harness, 'resumeContext').mockReturnValueOnce(new Promise(() => {}));
    harness.engine.start();
    const buildCommandCount = harness.context.commands.length;
    harness.engine.setPatch(SINE_PATCH);
    harness.playNote(60, { source: 0, startTime: 0.4 });
    harness.engine.scheduleClick(0.4, true);
    endNote(harness, harness.playNote(93));
    expect(harness.engine.isRunning()).toBe(false);
    expect(harness.context.commands).toHaveLength(buildCommandCount);

    harness.deviceListener.onUserActivation();
    const endTimes = (await renderAudio(harness, 0.5)).findSounds().map(({ endTime }) => endTime);
    expect(endTimes).toEqual(Array(expectedSoundCount).fill(expect.closeTo(expectedEndTime, 2)));
  });
});

describe('suspend', () => {
  test('fades the voices, then stops rendering until the next start', async () => {
    const harness = startEngine();
    harness.playNote(60);
    const fadeTime = harness.advanceTo(0.1);
    harness.engine.suspend();
    harness.playNote(64);
    harness.advanceTo(0.2);
    await flushPromises();
    harness.deviceListener.onUserActivation();
    expect([harness.context.state, harness.engine.isRunning()]).toEqual(['suspended', false]);

    harness.engine.start();
    expect(harness.engine.isRunning()).toBe(true);
    expectSilence((await renderAudio(harness, 0.4)).slice(fadeTime + 0.005));
  });

  test.each([10, 80])('is reversed by a start %i ms later', async (delayMs) => {
    const harness = startEngine();
    harness.engine.suspend();
    harness.clock.advanceTime(delayMs);
    harness.engine.start();
    harness.playNote(60);
    await flushPromises();
    harness.advanceTo(0.2);
    await flushPromises();
    expect(harness.engine.isRunning()).toBe(true);
    expect(findSoundingPitches(await renderAudio(harness, 0.2), [60])).toEqual([60]);
  });

  test('also applies to a context whose resume completes afterwards', async () => {
    const harness = new EngineHarness();
    harness.resumeContext = async (context) => {
      await Promise.resolve();
      context.state = 'running';
    };
    harness.engine.start();
    harness.engine.suspend();
    for (const expectedState of ['running', 'suspended']) {
      harness.clock.advanceTime(100);
      await flushPromises();
      expect(harness.context.state).toBe(expectedState);
    }
  });
});

describe('an interruption', () => {
  test('is reported to each listener until it unsubscribes', () => {
    const harness = startEngine();
    const listener = vi.fn();
    const unsubscribe = harness.engine.addInterruptionListener(listener);
    harness.deviceListener.onInterruption();
    unsubscribe();
    harness.deviceListener.onInterruption();
    expect(listener).toHaveBeenCalledOnce();
  });

  test.each(['running', 'suspended'])(
    'reported in state %s leaves nothing to sound after the resume',
    async (state) => {
      const harness = startEngine({ attackMs: 500 });
      harness.playNote(60);
      harness.playNote(64, { source: 0, startTime: 0.2 });
      harness.engine.scheduleClick(0.09, true);
      harness.advanceTo(0.1);
      harness.context.state = state;
      harness.deviceListener.onInterruption();
      harness.context.state = 'suspended';
      harness.engine.start();
      expect(harness.engine.isRunning()).toBe(true);
      expectSilence(
        (await renderAudio(harness, 0.4)).slice(harness.engine.getCurrentTime() + 0.0001),
      );
    },
  );
});

import { describe, expect, test } from 'vitest';

import { sessionActions } from '@/src/state/sessionSlice';
import { changeLoopBars } from '@/src/state/thunks';
import { transportActions } from '@/src/state/transportSlice';
import { InstrumentHarness, startPlayback, startRecording } from '@/test/InstrumentHarness';

import { STOPPED_STATUS } from './status';

const muteFirstTrack = sessionActions.setTrackMuted({ trackIndex: 0, muted: true });

describe('Record while stopped', () => {
  test('clicks for one bar with the metronome off, and the loops enter at 0', () => {
    const harness = startRecording({
      metronome: false,
      tracks: [
        [
          [
            [0, 1, 36],
            [24, 1, 36],
          ],
        ],
      ],
    });
    expect(harness.advanceTo(2).getClickTimes()).toEqual([-2, -1.5, -1, -0.5]);
    expect(harness.getOnsetTimes(0)).toEqual([0]);
  });

  test('publishes the count-in beats, records one cycle and keeps playing', () => {
    const harness = startRecording();
    const statuses = [-2, -1.5, -1, -0.01, 0, 3.99, 4].map(
      (time) => harness.advanceTo(time).status,
    );
    expect(statuses.map(({ state, countInBeat }) => `${state} ${countInBeat}`)).toEqual([
      'countIn 1',
      'countIn 2',
      'countIn 3',
      'countIn 4',
      'recording 0',
      'recording 0',
      'playing 0',
    ]);
    expect(statuses[0].pass).toEqual({ trackIndex: 0, startStep: 0 });
    expect(harness.status.pass).toBeNull();
    expect(harness.getLayers()).toEqual([]);
  });

  test('starts at once without a count-in, and includes an early first note', () => {
    const harness = new InstrumentHarness({ countIn: false, initialTime: -1 });
    expect(harness.pressNotes(-0.05, 60).pressRecord(0).status.state).toBe('recording');
    expect(harness.liftTouches(0.03, 60).advanceTo(4).getLayers()).toEqual([[[0, 1, 60]]]);
  });
});

describe('Record while playing', () => {
  test.each([
    { pressTime: 1, startTime: 4 },
    { pressTime: 3, startTime: 6 },
  ])('a press at $pressTime s records from $startTime s', ({ pressTime, startTime }) => {
    const harness = startPlayback({ tracks: [[[[0, 1, 36]]]] }).pressRecord(pressTime);
    expect(harness.status).toMatchObject({ state: 'countIn', countInBeat: 0 });
    const states = [-0.01, 0, 3.99, 4].map(
      (offset) => harness.advanceTo(startTime + offset).status.state,
    );
    expect(states).toEqual(['countIn', 'recording', 'recording', 'playing']);
    expect(harness.advanceTo(10).getOnsetTimes(0)).toEqual([0, 4, 8]);
    expect(harness.getClickTimes()).toEqual(Array.from({ length: 21 }, (_, beat) => beat / 2));
  });

  test('a count-in bar that starts inside the lookahead has all four clicks', () => {
    const harness = startPlayback({ metronome: false }).pressRecord(1.95).advanceTo(6);
    expect(harness.getClickTimes()).toEqual([2, 2.5, 3, 3.5]);
  });

  test('starts at the nearest step without a count-in, and lasts one loop length', () => {
    const harness = startPlayback({ countIn: false }).pressRecord(0.95).playNotes(0.95, 1, 60);
    expect(harness.status).toMatchObject({ state: 'recording', pass: { startStep: 8 } });
    expect(harness.advanceTo(4.99).getLayers()).toEqual([]);
    expect(harness.advanceTo(5).getLayers()).toEqual([[[8, 1, 60]]]);
  });
});

describe('during the count-in', () => {
  test('Record restores the stopped state', () => {
    const harness = startRecording({ tracks: [[[[0, 1, 36]]]] })
      .pressRecord(-0.1)
      .advanceTo(2);
    expect(harness.status).toEqual(STOPPED_STATUS);
    expect(harness.getClickTimes()).toEqual([-2, -1.5, -1, -0.5]);
    expect(harness.engine.notes).toEqual([]);
  });

  test('Record restores the playing state', () => {
    const harness = startPlayback({ metronome: false }).pressRecord(1).pressRecord(2.9);
    expect(harness.advanceTo(5).status.state).toBe('playing');
    expect(harness.getClickTimes()).toEqual([2, 2.5]);
  });

  test('Stop stops', () => {
    expect(startPlayback().pressRecord(1).togglePlayback(3).status).toEqual(STOPPED_STATUS);
  });

  test('a Record event delivered after the pass started still cancels', () => {
    const harness = startRecording().advanceTo(0.1).pressRecord(-0.1);
    expect(harness.status).toEqual(STOPPED_STATUS);
  });
});

describe('mid-pass', () => {
  test('Record commits, closes held notes and keeps playing', () => {
    const harness = startRecording().pressNotes(1, 60).pressRecord(2).liftTouches(3, 60);
    expect(harness.getLayers()).toEqual([[[8, 8, 60]]]);
    expect(harness.advanceTo(7).getPlayedNotes(0)).toEqual([[5, 6, 60]]);
    expect(harness.getPlayedNotes('touch')).toEqual([[1, 3, 60]]);
  });

  test('Stop commits, closes held notes and rewinds', () => {
    const harness = startRecording().pressNotes(1, 60).togglePlayback(2).liftTouches(3, 60);
    expect(harness.getLayers()).toEqual([[[8, 8, 60]]]);
    expect(harness.togglePlayback(10).advanceTo(13).getPlayedNotes(0)).toEqual([[11, 12, 60]]);
  });

  test('a Record event delivered after the pass ended does not start another', () => {
    expect(startRecording().advanceTo(4.1).pressRecord(3.9).status.state).toBe('playing');
  });
});

describe('continuous recording', () => {
  test('played, silent and played passes give 2 layers after one count-in', () => {
    const harness = startRecording({ metronome: false }).holdRecord(-1.5);
    harness.playNotes(1, 1.1, 48).playNotes(10, 10.1, 52).advanceTo(12.5);
    expect(harness.status).toMatchObject({ isContinuous: true, pass: { startStep: 96 } });
    expect(harness.pressRecord(13).status).toMatchObject({ state: 'playing', isContinuous: false });
    expect(harness.getLayers()).toEqual([[[8, 1, 48]], [[16, 1, 52]]]);
    expect(harness.getClickTimes()).toHaveLength(4);
  });

  test('the next pass does not capture late or held notes again', () => {
    const harness = startRecording().holdRecord(-1.5).pressNotes(3.5, 48).pressNotes(3.94, 52);
    harness.liftTouches(4.5, 48, 52).advanceTo(8);
    expect(harness.getLayers()).toEqual([
      [
        [0, 4, 52],
        [28, 8, 48],
      ],
    ]);
  });

  test('holding the press that ended a pass does nothing', () => {
    const harness = startRecording().pressRecord(1).holdRecord(1.5);
    expect(harness.status).toMatchObject({ state: 'playing', isContinuous: false });
  });
});

describe('the armed track', () => {
  test('applies at once during the count-in, and to the next pass mid-pass', () => {
    const harness = startRecording().holdRecord(-1.5);
    harness.dispatchAction(-1, transportActions.armTrack(1));
    expect(harness.status.pass?.trackIndex).toBe(1);
    harness.dispatchAction(1, transportActions.armTrack(2)).playNotes(2, 2.1, 48);
    expect(harness.status.pass?.trackIndex).toBe(1);
    harness.playNotes(5, 5.1, 52).advanceTo(8);
    expect(harness.getLayers(1)).toEqual([[[16, 1, 48]]]);
    expect(harness.getLayers(2)).toEqual([[[8, 1, 52]]]);
  });

  test('is unmuted from the first step of the pass', () => {
    const harness = startPlayback({
      tracks: [
        [
          [
            [0, 8, 36],
            [31, 1, 38],
          ],
        ],
      ],
      outputLatency: 0.18,
    });
    harness.dispatchAction(0, muteFirstTrack).pressRecord(1).advanceTo(6);
    expect(harness.session.tracks[0].muted).toBe(false);
    expect(harness.getPlayedNotes(0)).toEqual([[4, 5, 36]]);
  });

  test('stays muted when the count-in is cancelled', () => {
    const harness = startPlayback({ tracks: [[[[0, 8, 36]]]] }).dispatchAction(0, muteFirstTrack);
    harness.pressRecord(1).pressRecord(3.9).advanceTo(6);
    expect(harness.session.tracks[0].muted).toBe(true);
    expect(harness.getPlayedNotes(0)).toEqual([]);
  });
});

describe('the loop length', () => {
  test.each([-1, 1])('is locked at %i s, during the count-in or the pass', (time) => {
    expect(startRecording().dispatchAction(time, changeLoopBars(4)).session.loopBars).toBe(2);
  });

  test('changes while empty tracks play without moving the bar', () => {
    const harness = startPlayback().dispatchAction(2.7, changeLoopBars(1));
    harness.pressRecord(3).playNotes(6.5, 6.6, 60).advanceTo(10.5);
    expect(harness.getLayers()).toEqual([[[4, 1, 60]]]);
    expect(harness.getOnsetTimes(0)).toEqual([8.5, 10.5]);
    const accents = harness.engine.clicks.filter(({ isAccented }) => isAccented);
    expect(accents.map(({ time }) => time)).toEqual([0, 2, 4, 6, 8, 10]);
  });
});

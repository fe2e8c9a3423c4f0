import { Arpeggiator } from './Arpeggiator';
import { Arrangement } from './Arrangement';
import type { AudioEngine } from './AudioEngine';
import { HeldNotes } from './HeldNotes';
import { Recorder } from './Recorder';
import { Scheduler } from './Scheduler';
import type { GetSettings } from './settings';
import { Timeline } from './Timeline';
import { Transport } from './Transport';

export interface SequencerComponents {
  timeline: Timeline;
  heldNotes: HeldNotes;
  arpeggiator: Arpeggiator;
  recorder: Recorder;
  transport: Transport;
  arrangement: Arrangement;
  scheduler: Scheduler;
}

export function createComponents(
  engine: AudioEngine,
  getSettings: GetSettings,
  createLayerId: () => string,
): SequencerComponents {
  const timeline = new Timeline(engine, getSettings().tempoBpm);
  const heldNotes = new HeldNotes();
  const arpeggiator = new Arpeggiator(getSettings);
  const recorder = new Recorder(createLayerId);
  const transport = new Transport(recorder, getSettings);
  const arrangement = new Arrangement(transport, recorder, arpeggiator, getSettings);
  const scheduler = new Scheduler(engine, timeline, arrangement, getSettings);
  return { timeline, heldNotes, arpeggiator, recorder, transport, arrangement, scheduler };
}

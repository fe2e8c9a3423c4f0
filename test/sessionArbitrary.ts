import * as fc from 'fast-check';

// The bounds and enums are literal, so that a mistake in src/session cannot also narrow the input.
const createIntegerArbitrary = (min, max) => fc.integer({ min, max });
// Adding 0 converts negative zero, which JSON stores as 0.
const createFloatArbitrary = (min, max) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const idArbitrary = fc.uuid();
const timestampArbitrary = createIntegerArbitrary(0, Date.UTC(2100, 0)).map((timeMs) =>
  new Date(timeMs).toISOString(),
);

export const sessionNameArbitrary = fc
  .oneof(fc.string({ maxLength: 40 }), fc.string({ unit: 'binary', maxLength: 40, size: 'max' }))
  .map((text) => text.trim())
  .filter((name) => name !== '');

function createTrackArbitrary(index, loopSteps) {
  const noteArbitrary = fc.record({
    id: idArbitrary,
    layerId: idArbitrary,
    startStep: createIntegerArbitrary(0, loopSteps - 1),
    lengthSteps: createIntegerArbitrary(1, loopSteps),
    // The constant makes overlapping notes of one pitch frequent.
    midi: fc.oneof(createIntegerArbitrary(0, 127), fc.constant(60)),
    velocity: createFloatArbitrary(0, 1),
  });
  const layerArbitrary = fc.record({
    id: idArbitrary,
    trackId: idArbitrary,
    order: fc.nat(),
    createdAt: timestampArbitrary,
    notes: fc.array(noteArbitrary, { minLength: 1, maxLength: 8 }),
  });
  return fc.record({
    id: idArbitrary,
    sessionId: idArbitrary,
    index: fc.constant(index),
    muted: fc.boolean(),
    volume: createFloatArbitrary(0, 1),
    layers: fc.array(layerArbitrary, { maxLength: 3 }),
  });
}

export const sessionArbitrary = fc.constantFrom(1, 2, 4, 8).chain((loopBars) =>
  fc.record({
    id: idArbitrary,
    name: sessionNameArbitrary,
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
    tonic: createIntegerArbitrary(0, 11),
    mode: fc.constantFrom(...'ionian dorian phrygian lydian mixolydian aeolian locrian'.split(' ')),
    layout: fc.constantFrom('thirdRows', 'tonnetz'),
    tempoBpm: createIntegerArbitrary(40, 240),
    loopBars: fc.constant(loopBars),
    countIn: fc.boolean(),
    metronome: fc.boolean(),
    gridOffsetQ: fc.integer(),
    gridOffsetR: fc.integer(),
    hexSizePt: createFloatArbitrary(40, 120),
    patch: fc.record({
      sessionId: idArbitrary,
      waveform: fc.constantFrom('sine', 'triangle', 'saw', 'square'),
      volume: createFloatArbitrary(0, 1),
      attackMs: createIntegerArbitrary(1, 2000),
      releaseMs: createIntegerArbitrary(10, 4000),
      cutoffHz: createFloatArbitrary(40, 18000),
      resonance: createFloatArbitrary(0.1, 20),
      filterEnvAmount: createFloatArbitrary(-1, 1),
      filterEnvDecayMs: createIntegerArbitrary(10, 2000),
    }),
    arp: fc.record({
      sessionId: idArbitrary,
      enabled: fc.boolean(),
      rate: fc.constantFrom('q4', 'q8', 'q16'),
      octaves: createIntegerArbitrary(1, 4),
      direction: fc.constantFrom('up', 'down', 'upDown'),
      latch: fc.boolean(),
    }),
    tracks: fc.tuple(...[0, 1, 2, 3].map((index) => createTrackArbitrary(index, loopBars * 16))),
  }),
);

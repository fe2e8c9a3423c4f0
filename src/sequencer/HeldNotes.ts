import type { ActiveTouch, TouchChange } from '@/src/grid/touchEvents';

interface HeldTouch {
  touch: ActiveTouch;
  /** The audio time at which the touch reached its hex. */
  onsetTime: number;
}

/** The touches that are down, and the pitches that the latch keeps after their touches lift. */
export class HeldNotes {
  /** Increments on each touch that starts while no other touch is down. */
  chordId = 0;
  private isLatchEnabled = false;
  /** Null for a touch that slid onto a silent hex. */
  private readonly touchById = new Map<number, HeldTouch | null>();
  private readonly liftedPitches = new Set<number>();

  applyChange(change: TouchChange, time: number): void {
    const { touchId } = change;
    if (change.midi !== null) {
      if (this.touchById.size === 0) {
        this.chordId++;
        this.clearLatch();
      }
      this.touchById.set(touchId, { touch: change, onsetTime: time });
    } else if (change.isLifted) {
      const held = this.touchById.get(touchId);
      if (held && this.isLatchEnabled) this.liftedPitches.add(held.touch.midi);
      this.touchById.delete(touchId);
    } else if (this.touchById.has(touchId)) {
      this.touchById.set(touchId, null);
    }
  }

  setLatchEnabled(isEnabled: boolean): void {
    this.isLatchEnabled = isEnabled;
    if (!isEnabled) this.clearLatch();
  }

  clearLatch(): void {
    this.liftedPitches.clear();
  }

  clearTouches(): void {
    this.touchById.clear();
  }

  getTouches(): HeldTouch[] {
    return [...this.touchById.values()].filter((held) => held !== null);
  }

  /** The distinct touched and latched pitches, ascending. */
  getPitches(): number[] {
    const pitches = new Set(this.liftedPitches);
    for (const { touch } of this.getTouches()) pitches.add(touch.midi);
    return [...pitches].sort((first, second) => first - second);
  }

  getLatchedPitches(): number[] {
    return this.isLatchEnabled ? this.getPitches() : [];
  }
}

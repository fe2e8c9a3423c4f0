import type { AudioParam } from 'react-native-audio-api';

import { type Curve, type CurvePoint, getCurveValue, retargetCurve } from './curves';
import type { RenderClock } from './RenderClock';
import { truncateRamp } from './truncateRamp';
import { FADE_SECONDS } from './voiceAllocator';

const TOLERANCE = 1e-7;

function isEditable(point: CurvePoint, earliestTime: number): boolean {
  return point.isStep ? point.time >= earliestTime : point.time > earliestTime;
}

function isSamePoint(first: CurvePoint, second: CurvePoint): boolean {
  return (
    Math.abs(first.time - second.time) < TOLERANCE &&
    Math.abs(first.value - second.value) < TOLERANCE &&
    !first.isStep === !second.isStep
  );
}

function isRamp(from: CurvePoint, to: CurvePoint): boolean {
  return !to.isStep && to.value !== from.value;
}

function countReusablePoints(written: Curve, target: Curve): number {
  const maxCount = Math.min(written.length, target.length);
  let count = 0;
  while (count < maxCount && isSamePoint(written[count], target[count])) count++;
  // Cancellation is by time, so it cannot separate simultaneous events.
  while (count > 0 && written[count - 1].time === written[count]?.time) count--;
  return count;
}

/**
 * Mirrors the automation of one AudioParam and sends only what a new curve changes. Every ramp
 * starts from an explicit event, so the native and the browser implementation render it equally.
 */
export class ParamWriter {
  /** The last point that can no longer be edited. */
  private anchor: CurvePoint;
  private pendingPoints: CurvePoint[] = [];

  constructor(
    private readonly param: AudioParam,
    initialValue: number,
    private readonly renderClock: RenderClock,
  ) {
    param.value = initialValue;
    this.anchor = { time: 0, value: initialValue };
  }

  /** Continues from the param's value at `earliestTime` through the later points of `curve`. */
  writeCurve(curve: Curve, earliestTime: number): void {
    while (this.pendingPoints.length > 0 && !isEditable(this.pendingPoints[0], earliestTime)) {
      this.anchor = this.pendingPoints[0];
      this.pendingPoints.shift();
    }
    const points = this.getTargetPoints(curve, earliestTime);
    const reusedCount = countReusablePoints(this.pendingPoints, points);
    if (reusedCount === points.length) {
      this.holdAfterPoints(reusedCount, earliestTime);
      return;
    }
    if (reusedCount < this.pendingPoints.length) this.cancelPoints(reusedCount, earliestTime);
    for (let index = reusedCount; index < points.length; index++) {
      this.appendPoint(points[index], earliestTime);
    }
  }

  rampToValue(value: number, earliestTime: number, durationSeconds?: number): void {
    if (this.getLastPoint().value === value) return;
    const written = [this.anchor, ...this.pendingPoints];
    this.writeCurve(retargetCurve(written, earliestTime, value, durationSeconds), earliestTime);
  }

  /** Jumps to 0 and drops all automation. Only for a context that is not rendering. */
  resetToZero(currentTime: number): void {
    this.param.cancelScheduledValues(currentTime);
    this.pendingPoints = [];
    this.setAnchor(0, currentTime);
  }

  /** The editable points of `curve`, preceded by a ramp to any value that it reached unwritten. */
  private getTargetPoints(curve: Curve, earliestTime: number): Curve {
    const points = curve.filter((point) => isEditable(point, earliestTime));
    const pastCount = curve.length - points.length;
    const isHolding = points.length === 0 || (points[0].isStep && points[0].time > earliestTime);
    if (pastCount === 0 || !isHolding) return points;
    const { value } = curve[pastCount - 1];
    const writtenValue = getCurveValue([this.anchor, ...this.pendingPoints], earliestTime);
    if (Math.abs(value - writtenValue) < TOLERANCE) return points;
    const time = Math.min(earliestTime + FADE_SECONDS, points[0]?.time ?? Infinity);
    return [{ time, value }, ...points];
  }

  private getLastPoint(): CurvePoint {
    return this.pendingPoints.at(-1) ?? this.anchor;
  }

  /** Makes the param constant after the first `pointCount` pending points. */
  private holdAfterPoints(pointCount: number, earliestTime: number): void {
    const { value } = pointCount > 0 ? this.pendingPoints[pointCount - 1] : this.anchor;
    const surplusPoints = this.pendingPoints.slice(pointCount);
    if (surplusPoints.every((point) => point.value === value)) return;
    this.cancelPoints(pointCount, earliestTime);
    // A cancellation that arrives after the onset would remove only the end of the note.
    if (value === 0)
      this.appendPoint({ time: surplusPoints[0].time, value, isStep: true }, earliestTime);
  }

  private cancelPoints(fromIndex: number, earliestTime: number): void {
    const firstCancelled = this.pendingPoints.splice(fromIndex)[0];
    const isRampRunning = this.anchor.time < earliestTime && isRamp(this.anchor, firstCancelled);
    if (fromIndex === 0 && (isRampRunning || firstCancelled.time === this.anchor.time)) {
      const value = isRampRunning
        ? getCurveValue([this.anchor, firstCancelled], earliestTime)
        : this.anchor.value;
      truncateRamp(this.param, value, earliestTime);
      this.anchor = { time: earliestTime, value };
      this.renderClock.countCommands(2);
    } else {
      this.param.cancelScheduledValues(firstCancelled.time);
      this.renderClock.countCommands(1);
    }
  }

  private appendPoint(point: CurvePoint, earliestTime: number): void {
    const previous = this.getLastPoint();
    // A reused point can be up to TOLERANCE later than its counterpart in the new curve.
    const time = Math.max(point.time, previous.time);
    if (isRamp(previous, point)) {
      if (previous.time < earliestTime) this.setAnchor(previous.value, earliestTime);
      this.param.linearRampToValueAtTime(point.value, time);
    } else {
      this.param.setValueAtTime(point.value, time);
    }
    this.pendingPoints.push({ time, value: point.value, isStep: point.isStep });
    this.renderClock.countCommands(1);
  }

  private setAnchor(value: number, time: number): void {
    this.param.setValueAtTime(value, time);
    this.anchor = { time, value };
    this.renderClock.countCommands(1);
  }
}

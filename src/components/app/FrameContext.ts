import { createRequiredContext } from './createRequiredContext';
import type { Frame } from './frame';

interface FrameContextValue extends Frame {
  /** Divides a gesture event's `x` and `y` into frame points. iOS has applied `scale` already. */
  gestureScale: number;
}

export const [FrameContext, useFrame] = createRequiredContext<FrameContextValue>('FrameContext');

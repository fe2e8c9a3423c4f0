export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The landscape area that the app lays itself out in, centred in the window. */
export interface Frame extends Size {
  /** The safe-area insets that reach into the frame. */
  insets: Insets;
  /** Window points per frame point. Below 1 only where the controls would not fit otherwise. */
  scale: number;
  isTablet: boolean;
  needsRotation: boolean;
}

const MIN_SAFE_SIZE: Size = { width: 667, height: 372 };
const MIN_TABLET_SIZE: Size = { width: 1000, height: 680 };
const LETTERBOX_ASPECT_RATIO = 4 / 3;

export function computeFrame(windowSize: Size, windowInsets: Insets): Frame {
  const isTall = windowSize.height > windowSize.width;
  const visibleHeight = isTall
    ? Math.round(windowSize.width / LETTERBOX_ASPECT_RATIO)
    : windowSize.height;
  const letterboxPt = (windowSize.height - visibleHeight) / 2;
  const { left, right } = windowInsets;
  const top = Math.max(0, windowInsets.top - letterboxPt);
  const bottom = Math.max(0, windowInsets.bottom - letterboxPt);
  const fitScale = Math.min(
    (windowSize.width - left - right) / MIN_SAFE_SIZE.width,
    (visibleHeight - top - bottom) / MIN_SAFE_SIZE.height,
  );
  // A hidden browser window has no size.
  const scale = fitScale > 0 ? Math.min(1, fitScale) : 1;
  const width = windowSize.width / scale;
  const height = visibleHeight / scale;
  return {
    width,
    height,
    insets: { top: top / scale, right: right / scale, bottom: bottom / scale, left: left / scale },
    scale,
    isTablet: width >= MIN_TABLET_SIZE.width && height >= MIN_TABLET_SIZE.height,
    needsRotation: isTall && windowSize.width < MIN_SAFE_SIZE.width,
  };
}

/** The distance that content keeps from the left and right edges of `frame`. */
export function getSidePadding(
  { insets, isTablet }: Frame,
  minPaddingPt = isTablet ? 16 : 8,
): { paddingLeft: number; paddingRight: number } {
  return {
    paddingLeft: Math.max(insets.left, minPaddingPt),
    paddingRight: Math.max(insets.right, minPaddingPt),
  };
}

import { TOUCH_TARGET_PT } from '@/src/theme/metrics';

import { type Frame, getSidePadding, type Size } from '../app/frame';

export const TOP_BAR_HEIGHT_PT = 56;
export const PLAYHEAD_BAR_HEIGHT_PT = 3;
export const COMPASS_SIZE_PT = 84;

// Two 40 pt compass steps fit in every direction.
const COMPASS_EDGE_DISTANCE_PT = 84;
const MAGNIFIER_WIDTH_PT = 148;
const TRACK_STRIP_WIDTH_PT = 5 * TOUCH_TARGET_PT + 9;
const MIN_NOTICE_WIDTH_PT = 230;
const GAP_PT = 8;

// On an 852 pt phone, a 328 pt panel ends just left of the root hex.
const PANEL_SIZES = {
  '/arpeggiator': { phoneWidth: 328, tabletWidth: 380, tabletHeight: 356 },
  '/key': { phoneWidth: 328, tabletWidth: 380, tabletHeight: 330 },
  '/loops': { phoneWidth: 560, tabletWidth: 680, tabletHeight: 340 },
  '/sound': { phoneWidth: 328, tabletWidth: 400, tabletHeight: 460 },
  '/tempo': { phoneWidth: 300, tabletWidth: 320, tabletHeight: 260 },
};

export type PanelPath = keyof typeof PANEL_SIZES;

export interface Box extends Size {
  left: number;
  top: number;
}

/** Boxes in frame coordinates. A box is null when it is absent or a panel would cover it. */
export interface PlayLayout {
  panel: Box | null;
  compass: Box | null;
  magnifier: Box | null;
  trackStrip: Box | null;
  chordName: Box | null;
  /** The uncovered top of the grid, for the count-in and notices. */
  notices: Box | null;
}

export function getGridViewport({ width, height, insets }: Frame): Size {
  return { width, height: height - insets.top - TOP_BAR_HEIGHT_PT };
}

function getPanelBox(frame: Frame, path: string): Box | null {
  if (!(path in PANEL_SIZES)) return null;
  const { phoneWidth, tabletWidth, tabletHeight } = PANEL_SIZES[path as PanelPath];
  const margin = frame.isTablet ? GAP_PT : 4;
  const top = frame.insets.top + TOP_BAR_HEIGHT_PT + margin;
  return {
    left: getSidePadding(frame).paddingLeft,
    top,
    width: frame.isTablet ? tabletWidth : phoneWidth,
    height: Math.min(tabletHeight, frame.height - Math.max(frame.insets.bottom, margin) - top),
  };
}

export function computePlayLayout(frame: Frame, path: string): PlayLayout {
  const { paddingLeft, paddingRight } = getSidePadding(frame);
  const right = frame.width - paddingRight;
  const bottom = frame.height - Math.max(frame.insets.bottom, 16);
  const panel = getPanelBox(frame, path);
  const panelRight = panel ? panel.left + panel.width : 0;
  const hideIfCovered = (box: Box): Box | null =>
    panel && box.left < panelRight && box.top < panel.top + panel.height ? null : box;
  const getBottomRowBox = (left: number, width: number): Box => ({
    left,
    top: bottom - TOUCH_TARGET_PT,
    width,
    height: TOUCH_TARGET_PT,
  });

  const compassLeft = Math.max(COMPASS_EDGE_DISTANCE_PT - COMPASS_SIZE_PT / 2, paddingLeft);
  const compassTop = Math.min(
    frame.height - COMPASS_EDGE_DISTANCE_PT - COMPASS_SIZE_PT / 2,
    bottom - COMPASS_SIZE_PT,
  );
  const magnifier = getBottomRowBox(compassLeft + COMPASS_SIZE_PT + GAP_PT, MAGNIFIER_WIDTH_PT);
  const trackStrip = getBottomRowBox(right - TRACK_STRIP_WIDTH_PT, TRACK_STRIP_WIDTH_PT);
  const chordLeft = magnifier.left + magnifier.width + 4;
  const chordName = getBottomRowBox(chordLeft, trackStrip.left - 4 - chordLeft);
  const noticeLeft = panel ? panelRight + GAP_PT : paddingLeft;
  const noticeTop = frame.insets.top + TOP_BAR_HEIGHT_PT + GAP_PT;
  const notices = {
    left: noticeLeft,
    top: noticeTop,
    width: right - noticeLeft,
    height: compassTop - noticeTop,
  };

  return {
    panel,
    compass: hideIfCovered({
      left: compassLeft,
      top: compassTop,
      width: COMPASS_SIZE_PT,
      height: COMPASS_SIZE_PT,
    }),
    magnifier: hideIfCovered(magnifier),
    trackStrip: hideIfCovered(trackStrip),
    chordName:
      hideIfCovered(chordName) ??
      hideIfCovered({ ...trackStrip, top: trackStrip.top - TOUCH_TARGET_PT }),
    notices: notices.width >= MIN_NOTICE_WIDTH_PT ? notices : null,
  };
}

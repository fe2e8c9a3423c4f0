export const TOUCH_TARGET_PT = 44;
export const TRANSITION_MS = 200;
export const DISABLED_OPACITY = 0.35;
export const RADII = { panel: 20, list: 14, option: 10, button: 22 };

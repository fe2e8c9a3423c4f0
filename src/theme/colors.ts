export interface HexColors {
  label: string;
  pressedFill: string;
}

export interface ThemeColors {
  background: string;
  surface: string;
  control: string;
  text: string;
  secondaryText: string;
  divider: string;
  /** The edge of a floating surface. */
  outline: string;
  accent: string;
  accentFill: string;
  onAccentFill: string;
  record: string;
  /** Text on `record` and on the track colours. */
  onVividFill: string;
  pressedOverlay: string;
  backdrop: string;
  shadow: string;
  /** Null takes the slider's own colour: a white thumb is invisible on a white surface. */
  sliderThumb: string | null;
  tracks: readonly string[];
  grid: {
    /** `fills` has one colour per scale degree. */
    inScale: HexColors & { fills: readonly string[] };
    outOfScale: HexColors & { fill: string; stroke: string };
    silent: { fill: string; label: string };
    pressedLabel: string;
    tonicOutline: string;
  };
}

export const DARK_COLORS: ThemeColors = {
  background: '#000000',
  surface: '#1C1C1E',
  control: '#2C2C2E',
  text: '#FFFFFF',
  secondaryText: '#A1A1A8',
  divider: '#38383A',
  outline: '#38383A',
  accent: '#0A84FF',
  accentFill: '#0A6FDB',
  onAccentFill: '#FFFFFF',
  record: '#FF453A',
  onVividFill: '#000000',
  pressedOverlay: '#FFFFFF2E',
  backdrop: '#00000099',
  shadow: '#00000066',
  sliderThumb: '#FFFFFF',
  tracks: ['#30D158', '#FFD60A', '#FF6482', '#BF5AF2'],
  grid: {
    inScale: {
      fills: ['#0E6EE6', '#007292', '#066DA9', '#4962AF', '#00709E', '#2D69AD', '#007489'],
      label: '#FFFFFF',
      pressedFill: '#BFF2FF',
    },
    outOfScale: { fill: '#2B150B', stroke: '#86430F', label: '#FAA453', pressedFill: '#FFC673' },
    silent: { fill: '#141416', label: '#55555A' },
    pressedLabel: '#04121F',
    tonicOutline: '#FFFFFF',
  },
};

export const LIGHT_COLORS: ThemeColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  control: '#E5E5EA',
  text: '#000000',
  secondaryText: '#66666C',
  divider: '#C6C6C8',
  outline: '#E0E0E5',
  accent: '#0066D6',
  accentFill: '#0A6FDB',
  onAccentFill: '#FFFFFF',
  record: '#D70015',
  onVividFill: '#FFFFFF',
  pressedOverlay: '#00000024',
  backdrop: '#00000059',
  shadow: '#00000024',
  sliderThumb: null,
  tracks: ['#178038', '#8F6400', '#D41A50', '#9B3FD1'],
  grid: {
    inScale: {
      fills: ['#6BA5FB', '#70C4E6', '#81BEF0', '#9DB6F5', '#79C1EC', '#8DBBF3', '#69C7DE'],
      label: '#06192E',
      pressedFill: '#0052B4',
    },
    outOfScale: { fill: '#FFEBD6', stroke: '#F7C28F', label: '#91450D', pressedFill: '#B04D00' },
    silent: { fill: '#E6E6EA', label: '#A5A5AB' },
    pressedLabel: '#FFFFFF',
    tonicOutline: '#06306B',
  },
};

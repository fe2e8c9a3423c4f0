import { type AndroidSymbol, type SFSymbol, SymbolView } from 'expo-symbols';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

type IconSource = { ios: SFSymbol; web: AndroidSymbol } | { path: string; isFilled?: boolean };

// Paths, in a 24 × 24 box, are the icons that one of the two symbol sets lacks.
const ICONS = {
  add: { ios: 'plus', web: 'add' },
  back: { ios: 'chevron.left', web: 'chevron_left' },
  close: { ios: 'xmark', web: 'close' },
  collapse: { ios: 'chevron.up', web: 'keyboard_arrow_up' },
  duplicate: { ios: 'plus.square.on.square', web: 'content_copy' },
  expand: { ios: 'chevron.down', web: 'keyboard_arrow_down' },
  help: { ios: 'questionmark.circle', web: 'help' },
  loops: { ios: 'square.3.layers.3d', web: 'stacks' },
  magnifier: { ios: 'plus.magnifyingglass', web: 'zoom_in' },
  menu: { ios: 'ellipsis', web: 'more_horiz' },
  muted: { ios: 'speaker.slash', web: 'volume_off' },
  redo: { ios: 'arrow.uturn.forward', web: 'redo' },
  rename: { ios: 'pencil', web: 'edit' },
  rotate: { ios: 'rotate.right', web: 'screen_rotation' },
  sessions: { ios: 'folder', web: 'folder' },
  share: { ios: 'square.and.arrow.up', web: 'download' },
  sound: { ios: 'slider.horizontal.3', web: 'tune' },
  speaker: { ios: 'speaker.wave.2', web: 'volume_up' },
  trash: { ios: 'trash', web: 'delete' },
  undo: { ios: 'arrow.uturn.backward', web: 'undo' },
  warning: { ios: 'exclamationmark.triangle', web: 'warning' },
  play: { path: 'M7.5 5v14l12-7z', isFilled: true },
  stop: { path: 'M6.5 6.5h11v11h-11z', isFilled: true },
  metronome: { path: 'M9.5 3.5h5l4.5 17h-14zM12 16l8-10M6.5 16h11' },
  sine: { path: 'M1 12C5 3 8 3 12 12s7 9 11 0' },
  triangle: { path: 'M1 12l5.5-6.5 11 13L23 12' },
  saw: { path: 'M1 18L12 6v12L23 6v12' },
  square: { path: 'M1 18V6h11v12h11V6' },
} satisfies Record<string, IconSource>;

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export const Icon = memo(function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  const source: IconSource = ICONS[name];
  return (
    <View aria-hidden>
      {'path' in source ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={source.path}
            fill={source.isFilled ? color : 'none'}
            stroke={color}
            strokeWidth={1.9}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <SymbolView name={source} size={size} tintColor={color} />
      )}
    </View>
  );
});

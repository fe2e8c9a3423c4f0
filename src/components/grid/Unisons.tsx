import { createContext, memo, type ReactNode, use } from 'react';
import { View } from 'react-native';

import type { AxialCoordinate } from '@/src/music/pitchLayouts';

import { getHexTransform } from './HexCanvas';

/** The result of `getUnisonOffsets` for the visible rows. */
export const UnisonOffsetsContext = createContext<AxialCoordinate[]>([]);

/** Repeats `children` on every hex of one pitch. The parent's transform selects the pitch. */
export const Unisons = memo(function Unisons({ children }: { children: ReactNode }): ReactNode {
  return use(UnisonOffsetsContext).map((offset) => (
    <View key={offset.r} style={{ transform: getHexTransform(offset) }}>
      {children}
    </View>
  ));
});

import { createContext } from 'react';
import type { GestureType } from 'react-native-gesture-handler';

/**
 * The grid's gesture on Play, and empty elsewhere. Every control must be simultaneous with it:
 * otherwise its activation cancels the chord when a held finger is inside the control's box.
 */
export const GridGestureContext = createContext<GestureType[]>([]);

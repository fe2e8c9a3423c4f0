import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import type { Runtime } from '@/src/runtime/createRuntime';
import { DARK_COLORS, LIGHT_COLORS } from '@/src/theme/colors';
import { ThemeContext } from '@/src/theme/useTheme';

import { useWindowEvent } from '../controls/useWindowEvent';
import { RuntimeContext } from './RuntimeContext';

const routes = require.context('../../../app');

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  useWindowEvent('beforeunload', (event) => {
    if (runtime.store.getState().storage.hasSaveError) event.preventDefault();
  });
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <ThemeContext value={colors}>
            <ExpoRoot context={routes} />
          </ThemeContext>
        </Provider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

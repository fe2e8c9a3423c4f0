import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createRuntime, type Services } from '@/src/runtime/createRuntime';

import { App } from './App';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
}

import '@expo/metro-runtime';

import { createDeviceAudioEngine } from '@/src/audio/deviceAudioEngine';
import { registerApp } from '@/src/components/app/registerApp';
import { systemClock } from '@/src/runtime/systemClock';

import { createFailingStore, createSampleStore } from './standInStores';

registerApp({
  audioEngine: createDeviceAudioEngine(systemClock),
  sessionStore:
    process.env.EXPO_PUBLIC_STORE === 'failing' ? createFailingStore() : createSampleStore(),
  clock: systemClock,
});

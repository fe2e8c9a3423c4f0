import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceAudioEngine } from '@/src/audio/deviceAudioEngine';
import { registerApp } from '@/src/components/app/registerApp';
import { systemClock } from '@/src/runtime/systemClock';
import { createSessionStore } from '@/src/storage/createSessionStore';

registerApp({
  audioEngine: createDeviceAudioEngine(systemClock),
  sessionStore: createSessionStore(AsyncStorage),
  clock: systemClock,
});

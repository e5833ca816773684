import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { deviceHaptics } from '@/adapters/haptics';
import { deviceSecureStore } from '@/adapters/secureStore';
import { deviceSpeech } from '@/adapters/speech';
import { createApp } from '@/createApp';

import { browserSecureStore } from './adapters/browserSecureStore';

const isBrowser = Platform.OS === 'web';

registerRootComponent(
  createApp({
    haptics: deviceHaptics,
    secureStore: isBrowser ? browserSecureStore : deviceSecureStore,
    speech: deviceSpeech,
  })
);

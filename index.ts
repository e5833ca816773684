import { registerRootComponent } from 'expo';

import { deviceHaptics } from '@/adapters/haptics';
import { deviceSecureStore } from '@/adapters/secureStore';
import { deviceSpeech } from '@/adapters/speech';
import { createApp } from '@/createApp';

registerRootComponent(
  createApp({ haptics: deviceHaptics, secureStore: deviceSecureStore, speech: deviceSpeech })
);

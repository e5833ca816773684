import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { deviceBackupFiles } from '@/adapters/backupFiles';
import { deviceHaptics } from '@/adapters/haptics';
import { deviceSecureStore } from '@/adapters/secureStore';
import { deviceSpeech } from '@/adapters/speech';
import { createApp } from '@/createApp';

import { browserBackupFiles } from './adapters/browserBackupFiles';
import { browserSecureStore } from './adapters/browserSecureStore';
import { createRecordingNotifier } from './adapters/recordingNotifier';
import { createRecordingWidget } from './adapters/recordingWidget';
import { withSeededLearner } from './fixtures/withSeededLearner';

const isBrowser = Platform.OS === 'web';

const App = createApp({
  backupFiles: isBrowser ? browserBackupFiles : deviceBackupFiles,
  haptics: deviceHaptics,
  notifier: createRecordingNotifier(),
  secureStore: isBrowser ? browserSecureStore : deviceSecureStore,
  speech: deviceSpeech,
  widget: createRecordingWidget(),
});

registerRootComponent(withSeededLearner(App, process.env.EXPO_PUBLIC_LEARNER));

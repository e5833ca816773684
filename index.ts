import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { deviceBackupFiles } from '@/adapters/backupFiles';
import { deviceHaptics } from '@/adapters/haptics';
import { deviceNotifier } from '@/adapters/notifier';
import { deviceSecureStore } from '@/adapters/secureStore';
import { deviceSpeech } from '@/adapters/speech';
import { deviceWidget } from '@/adapters/widget';
import { createApp } from '@/createApp';
import { handleWidgetTask } from '@/modules/widget/handleWidgetTask';

registerRootComponent(
  createApp({
    backupFiles: deviceBackupFiles,
    haptics: deviceHaptics,
    notifier: deviceNotifier,
    secureStore: deviceSecureStore,
    speech: deviceSpeech,
    widget: deviceWidget,
  })
);

if (Platform.OS === 'android') registerWidgetTaskHandler(handleWidgetTask);

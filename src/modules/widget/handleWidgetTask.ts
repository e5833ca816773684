import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { toLocalDate } from '@/lib/dates';
import { loadAppData } from '@/state/storage';

import { getWidgetContent } from './logic/timeline';
import { renderAndroidWidget } from './ui/AndroidWidget';

/** Android's headless task. The app may be closed, so it reads storage rather than the store. */
export async function handleWidgetTask({
  widgetAction,
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return;
  const result = await loadAppData(AsyncStorage).catch(() => undefined);
  // A read that fails or races a save would show a false streak, so the previous bitmap stays.
  if (!result || Object.keys(result.unreadableValues).length > 0) return;
  const content = getWidgetContent(result.data, toLocalDate(new Date()));
  renderWidget(renderAndroidWidget(content, widgetInfo));
}

import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';

import type { Timeline } from '@/modules/widget/logic/timeline';
import { renderAndroidWidget } from '@/modules/widget/ui/AndroidWidget';
import { IosWidget } from '@/modules/widget/ui/IosWidget';
import { createWidgetProps } from '@/modules/widget/ui/widgetProps';

export interface Widget {
  updateTimeline(timeline: Timeline): Promise<void>;
}

/** Must equal the `name` of both widgets in app.json. */
const WIDGET_NAME = 'DailyWord';

const iosWidget: Widget = {
  async updateTimeline(timeline) {
    createWidget(WIDGET_NAME, IosWidget).updateTimeline(
      timeline.map(({ startTime, content }) => ({
        date: startTime,
        props: createWidgetProps(content),
      }))
    );
  },
};

/** Android has no timeline: `handleWidgetTask` draws the later days. */
const androidWidget: Widget = {
  updateTimeline: ([{ content }]) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderAndroidWidget(content, widgetInfo),
    }),
};

export const deviceWidget = Platform.OS === 'ios' ? iosWidget : androidWidget;

import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { jsx, jsxs } from 'react/jsx-runtime';
import type { WidgetInfo } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { addStreak } from '@tests/support/addStreak';
import { createLearner } from '@tests/support/learner';
import { serializeAppData } from '@tests/support/memoryStore';

import { handleWidgetTask } from '../handleWidgetTask';
import { getWidgetContent } from '../logic/timeline';
import { IosWidget } from '../ui/IosWidget';
import { createWidgetProps } from '../ui/widgetProps';

const data = addStreak(createLearner(), 5, '2027-01-10');
const props = createWidgetProps(getWidgetContent(data, '2027-01-11'));
const SMALL_TEXTS = ['5-day streak', 'Word of the day', 'ekmek', 'bread'];
const WIDE_TEXTS = [...SMALL_TEXTS, 'Evde ekmek var mı?', 'Is there any bread at home?'];

function listTexts(treeJson: string): string[] {
  return [...treeJson.matchAll(/"text":"(.*?)"/g)].map((match) => match[1]!);
}

describe('iOS', () => {
  /** Evaluates the compiled layout with only the widget extension's globals, and returns its native tree as JSON. */
  function renderLayout(layoutProps: object, environment: object): string {
    const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };
    const layout = runInNewContext(`(${String(IosWidget)})`, globals);
    return JSON.stringify(render(layout(layoutProps, environment)).toJSON());
  }

  test.each([
    ['systemSmall', SMALL_TEXTS],
    ['systemMedium', WIDE_TEXTS],
  ])('%s shows the streak and the word', (widgetFamily, expected) => {
    expect(listTexts(renderLayout(props, { widgetFamily }))).toEqual(expected);
  });

  test.each(['light', 'dark'] as const)('uses the %s palette', (colorScheme) => {
    const { gradientTop, gradientBottom } = props.palettes[colorScheme];
    expect(renderLayout(props, { colorScheme, widgetContentMargins: {} })).toContain(
      JSON.stringify([gradientTop, gradientBottom])
    );
  });

  test('draws its own background on iOS 16', () => {
    expect(renderLayout(props, {})).toContain('"$type":"background"');
  });

  test('renders the placeholder from empty props', () => {
    expect(listTexts(renderLayout({}, {}))).toEqual(['Adım']);
  });
});

describe('Android headless task', () => {
  /** Runs the periodic update, and returns the native trees that it draws as JSON. */
  async function runUpdate(now: Date, width = 150) {
    jest.useFakeTimers({ now });
    const renderWidget = jest.fn();
    await handleWidgetTask({
      widgetAction: 'WIDGET_UPDATE',
      widgetInfo: { width } as WidgetInfo,
      renderWidget,
    });
    return renderWidget.mock.calls.map(([{ light, dark }]) => ({
      light: JSON.stringify(buildWidgetTree(light)),
      dark: JSON.stringify(buildWidgetTree(dark)),
    }))[0];
  }

  beforeEach(async () => AsyncStorage.multiSet(Object.entries(await serializeAppData(data))));

  test.each([
    [150, SMALL_TEXTS],
    [320, WIDE_TEXTS],
  ])('at %d dp shows the streak and the word', async (width, expected) => {
    expect(listTexts((await runUpdate(new Date(2027, 0, 11), width))!.light)).toEqual(expected);
  });

  test.each(['light', 'dark'] as const)('uses the %s palette', async (colorScheme) => {
    expect((await runUpdate(new Date(2027, 0, 11)))![colorScheme]).toContain(
      props.palettes[colorScheme].gradientTop
    );
  });

  test('moves to the next word and a lapsed streak with the app closed', async () => {
    expect(listTexts((await runUpdate(new Date(2027, 0, 12)))!.light)).toEqual([
      '0-day streak',
      'Word of the day',
      'bu',
      'this',
    ]);
  });

  test.each([
    ['adim:dayLogs:a', '{'],
    ['adim:manifest', '{"version":99}'],
  ])('draws nothing when %s is unreadable', async (key, text) => {
    await AsyncStorage.setItem(key, text);
    expect(await runUpdate(new Date(2027, 0, 11))).toBeUndefined();
  });
});

import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetProps } from './widgetProps';

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * It can reference only its arguments and the SwiftUI exports above, under their original names.
 */
export function IosWidget(props: Partial<WidgetProps>, environment: WidgetEnvironment) {
  'widget';
  // WidgetKit passes empty props when it draws its placeholder.
  if (!props.palettes || !props.summary) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Adım</Text>;
  }

  const palette = props.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const gradient = containerBackground(
    {
      type: 'linearGradient',
      colors: [palette.gradientTop, palette.gradientBottom],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 0, y: 1 },
    },
    'widget'
  );
  // iOS 16 has neither content margins nor container backgrounds.
  const backgroundModifiers = environment.widgetContentMargins
    ? [gradient]
    : [padding({ all: 16 }), background(palette.gradientBottom)];

  function renderText(
    text: string | undefined,
    size: number,
    weight: 'regular' | 'bold' | 'heavy',
    lineCount: number
  ) {
    const modifiers = [
      font({ size, weight, design: 'rounded' }),
      foregroundStyle(palette.text),
      lineLimit(lineCount),
      minimumScaleFactor(0.5),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[accessibilityElement(), accessibilityLabel(props.summary)].concat(
        backgroundModifiers
      )}
    >
      <HStack spacing={6}>
        <Image systemName="flame.fill" size={16} color={palette.accent} />
        {renderText(props.streakLabel, 15, 'bold', 1)}
        <Spacer minLength={0} />
      </HStack>
      <Spacer minLength={0} />
      <HStack alignment="bottom" spacing={16}>
        <VStack alignment="leading" spacing={0}>
          {renderText('Word of the day', 12, 'bold', 1)}
          {renderText(props.word, 28, 'heavy', 1)}
          {renderText(props.meaning, 14, 'regular', 2)}
        </VStack>
        {environment.widgetFamily === 'systemMedium' && (
          <VStack alignment="leading" spacing={2}>
            {renderText(props.example, 14, 'bold', 2)}
            {renderText(props.exampleMeaning, 13, 'regular', 2)}
          </VStack>
        )}
      </HStack>
    </VStack>
  );
}

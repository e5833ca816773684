import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { createStarPath } from '@/lib/starPath';

import { createWidgetProps, type WidgetPalette, type WidgetProps } from './widgetProps';
import type { WidgetContent } from '../logic/timeline';

/** The width in dp from which the example sentence fits beside the word. */
const WIDE_LAYOUT_MIN_WIDTH = 250;
/** The names of the font files that app.json copies into the Android project. */
const FONTS = { regular: 'Nunito_600SemiBold', bold: 'Nunito_800ExtraBold' };

interface AndroidWidgetProps extends WidgetProps {
  palette: WidgetPalette;
  isWide: boolean;
}

/** The library draws this tree into a bitmap without React, so it can use no hooks. */
function AndroidWidget({ palette, isWide, ...props }: AndroidWidgetProps) {
  const starSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 20"><path d="${createStarPath(10, 10, 10)}" fill="${palette.accent}"/></svg>`;

  function renderText(text: string, fontSize: number, font: keyof typeof FONTS, maxLines: number) {
    return (
      <TextWidget
        text={text}
        maxLines={maxLines}
        truncate="END"
        allowFontScaling={false}
        style={{ fontSize, fontFamily: FONTS[font], color: palette.text as HexColor }}
      />
    );
  }

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={props.summary}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 14,
        borderRadius: 22,
        backgroundGradient: {
          from: palette.gradientTop as HexColor,
          to: palette.gradientBottom as HexColor,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <SvgWidget svg={starSvg} style={{ width: 16, height: 16, marginRight: 6 }} />
        {renderText(props.streakLabel, 14, 'bold', 1)}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end' }}>
        <FlexWidget style={{ flex: 1, width: 0 }}>
          {renderText('Word of the day', 11, 'bold', 1)}
          {renderText(props.word, props.word.length > 8 ? 16 : 24, 'bold', 2)}
          {renderText(props.meaning, 13, 'regular', 2)}
        </FlexWidget>
        {isWide && (
          <FlexWidget style={{ flex: 1, width: 0, marginLeft: 12 }}>
            {renderText(props.example, 14, 'bold', 2)}
            {renderText(props.exampleMeaning, 13, 'regular', 2)}
          </FlexWidget>
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  { width }: WidgetInfo
): WidgetRepresentation {
  const props = { ...createWidgetProps(content), isWide: width >= WIDE_LAYOUT_MIN_WIDTH };
  return {
    light: <AndroidWidget {...props} palette={props.palettes.light} />,
    dark: <AndroidWidget {...props} palette={props.palettes.dark} />,
  };
}

import { StyleSheet, Text as NativeText } from 'react-native';

import { fontFamilies } from '@/lib/fonts';

import { Text, type TextProps } from './Text';

const BOLD_MARKER = '**';

export function stripBoldMarkers(text: string): string {
  return text.replaceAll(BOLD_MARKER, '');
}

/** Renders English text in which `**bold**` spans are Turkish. */
export function RichText({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text {...props}>
      {children.split(BOLD_MARKER).map((span, index) =>
        index % 2 === 0 ? (
          span
        ) : (
          <NativeText key={index} accessibilityLanguage="tr" lang="tr" style={styles.bold}>
            {span}
          </NativeText>
        )
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ bold: { fontFamily: fontFamilies.bold } });

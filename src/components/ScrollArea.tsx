import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A vertical scroll view that a hardware keyboard can reach and whose taps keep the keyboard open. */
export function ScrollArea(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />;
}

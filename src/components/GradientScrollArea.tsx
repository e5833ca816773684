import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme, type GradientName } from '@/lib/theme';

import { ScrollArea } from './ScrollArea';

/**
 * Scrolls content that starts with a `GradientHeader`. A fixed strip of the header's colour stays
 * behind the status bar, so that scrolled content never runs under the light status icons.
 */
export function GradientScrollArea({
  gradient = 'brand',
  ...props
}: ScrollViewProps & { gradient?: GradientName }) {
  const insets = useSafeAreaInsets();
  const [backgroundColor] = useTheme().gradients[gradient];
  return (
    <>
      <View style={{ height: insets.top, backgroundColor }} />
      <ScrollArea bounces={false} {...props} />
    </>
  );
}

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { navigateBack } from '@/lib/navigation';

/** The white counterpart of `TopBar`, for the top of a gradient panel. */
export function GradientTopBar({ title }: { title: string }) {
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        color="white"
        accessibilityLabel="Back"
        onPress={navigateBack}
      />
      <Text role="heading" variant="strong" color="white" isCentered style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  title: { flex: 1, marginRight: 44 },
});

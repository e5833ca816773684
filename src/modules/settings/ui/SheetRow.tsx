import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useTapGuard } from '@/components/useTapGuard';

interface SheetRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  explanation: string;
  /** The controls in the sheet. They apply each change at once. */
  children: ReactNode;
}

/** Keeps the second tap of a double tap on the row from pressing the control that opens beneath it. */
function GuardedControls({ children }: { children: ReactNode }) {
  const isGuarding = useTapGuard();
  return <View style={[styles.controls, isGuarding && styles.guarded]}>{children}</View>;
}

/** A settings row that opens its controls in a sheet. */
export function SheetRow({ explanation, children, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet accessibilityLabel={rowProps.title} onClose={closeSheet}>
          <View>
            <Text role="heading" variant="heading" isCentered>
              {rowProps.title}
            </Text>
            <Text variant="secondary" color="secondary" isCentered>
              {explanation}
            </Text>
          </View>
          <GuardedControls>{children}</GuardedControls>
          <Button label="Done" onPress={closeSheet} hasTapGuard />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginVertical: 4 },
  guarded: { pointerEvents: 'none' },
});

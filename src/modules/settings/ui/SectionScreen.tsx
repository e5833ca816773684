import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { TopBar } from '@/components/TopBar';

/** A titled screen that scrolls a column of sections. */
export function SectionScreen({ title, children }: { title: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TopBar title={title} />
      <ScrollArea contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}>
        {children}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 20, paddingHorizontal: 16, paddingTop: 4 } });

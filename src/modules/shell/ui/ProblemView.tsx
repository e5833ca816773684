import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { createThemedStyles } from '@/lib/theme';

interface ProblemViewProps {
  title: string;
  message: string;
  actions: ReactNode;
}

/** A full-screen problem that renders outside the navigator. */
export function ProblemView({ title, message, actions }: ProblemViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <EmptyState icon="construct" tone="amber" title={title} message={message} />
      <Footer>{actions}</Footer>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
}));

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { TopBar } from '@/components/TopBar';

import { MarkdownArticle } from './MarkdownArticle';

interface ArticleScreenProps {
  title: string;
  header: ReactNode;
  markdown: string;
}

export function ArticleScreen({ title, header, markdown }: ArticleScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TopBar title={title} />
      <ScrollArea contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 32 }]}>
        {header}
        <MarkdownArticle markdown={markdown} />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingHorizontal: 16 } });

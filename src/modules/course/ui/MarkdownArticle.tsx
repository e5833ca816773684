import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';

import { Card } from '@/components/Card';
import { SpeakButton } from '@/components/SpeakButton';
import { Text } from '@/components/Text';
import { fontFamilies } from '@/lib/fonts';
import { useTheme } from '@/lib/theme';

import {
  getNodeText,
  MarkdownCell,
  MarkdownRow,
  MarkdownTable,
  TABLE_FONT_SIZE,
} from './MarkdownTable';

function findStrongNode(node: ASTNode): ASTNode | undefined {
  return node.type === 'strong' ? node : node.children.map(findStrongNode).find(Boolean);
}

/** A blockquote holds a Turkish sentence in bold, and its translation. */
function Example({ node, children }: { node: ASTNode; children: ReactNode }) {
  const turkishNode = findStrongNode(node);
  return (
    <Card tone="green" style={styles.example}>
      <View style={styles.fill}>{children}</View>
      {turkishNode && <SpeakButton text={getNodeText(turkishNode)} />}
    </Card>
  );
}

function WrongForm({ children }: { children: ReactNode }) {
  const color = useTheme().tones.red.text;
  return (
    <NativeText accessibilityLanguage="tr" lang="tr" style={[styles.struck, { color }]}>
      {children}
    </NativeText>
  );
}

/** Every run of inline text takes its style from the block around it. */
function TextGroup({ blockType, children }: { blockType?: string; children: ReactNode }) {
  if (blockType?.startsWith('heading')) {
    return (
      <Text
        role="heading"
        variant={blockType === 'heading2' ? 'heading' : 'strong'}
        style={styles.heading}
      >
        {children}
      </Text>
    );
  }
  if (blockType === 'th') {
    return (
      <Text variant="label" color="blue" style={styles.cellText}>
        {children}
      </Text>
    );
  }
  return <Text style={blockType === 'td' ? styles.cellText : styles.paragraph}>{children}</Text>;
}

const renderBlocks = (node: ASTNode, children: ReactNode[]) => (
  <View key={node.key} style={styles.blocks}>
    {children}
  </View>
);

const renderCell = (node: ASTNode, children: ReactNode[], ancestors: ASTNode[]) => (
  <MarkdownCell key={node.key} cell={node} ancestors={ancestors}>
    {children}
  </MarkdownCell>
);

const rules: RenderRules = {
  body: renderBlocks,
  bullet_list: renderBlocks,
  ordered_list: renderBlocks,
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  text: (node) => node.content,
  softbreak: () => '\n',
  textgroup: (node, children, [block]) => (
    <TextGroup key={node.key} blockType={block?.type}>
      {children}
    </TextGroup>
  ),
  strong: (node, children) => (
    <NativeText key={node.key} accessibilityLanguage="tr" lang="tr" style={styles.strong}>
      {children}
    </NativeText>
  ),
  s: (node, children) => <WrongForm key={node.key}>{children}</WrongForm>,
  blockquote: (node, children) => (
    <Example key={node.key} node={node}>
      {children}
    </Example>
  ),
  list_item: (node, children, [list]) => (
    <View key={node.key} style={styles.listItem}>
      <Text variant="strong" color="green" style={styles.marker}>
        {list?.type === 'ordered_list' ? `${list.children.indexOf(node) + 1}.` : '•'}
      </Text>
      <View style={styles.fill}>{children}</View>
    </View>
  ),
  table: (node, children) => (
    <MarkdownTable key={node.key} table={node}>
      {children}
    </MarkdownTable>
  ),
  tr: (node, children, [section]) => (
    <MarkdownRow key={node.key} isHeader={section?.type === 'thead'}>
      {children}
    </MarkdownRow>
  ),
  th: renderCell,
  td: renderCell,
};

const styles = StyleSheet.create({
  blocks: { gap: 12 },
  heading: { flexShrink: 1, marginTop: 12 },
  paragraph: { fontSize: 17, lineHeight: 26 },
  cellText: { fontSize: TABLE_FONT_SIZE, lineHeight: 20 },
  strong: { fontFamily: fontFamilies.bold },
  struck: { textDecorationLine: 'line-through' },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderWidth: 0,
  },
  listItem: { flexDirection: 'row', gap: 8 },
  marker: { lineHeight: 26 },
  fill: { flex: 1 },
});

export function MarkdownArticle({ markdown }: { markdown: string }) {
  return <Markdown rules={rules}>{markdown}</Markdown>;
}

import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { memoizeByReference } from '@/lib/memoize';
import { createThemedStyles } from '@/lib/theme';

export const TABLE_FONT_SIZE = 14;
const CHARACTER_WIDTH = TABLE_FONT_SIZE * 0.535;
const CELL_PADDING = 6;
/** The screen's side padding and the table's border. */
const SIDE_INSETS = 34;

export function getNodeText(node: ASTNode): string {
  return node.content && node.children.length === 0
    ? node.content
    : node.children.map(getNodeText).join('');
}

/** Returns each column's longest word and longest cell, in characters. */
const measureColumns = memoizeByReference((table: ASTNode) => {
  const rows = table.children
    .flatMap((section) => section.children)
    .map((row) => row.children.map(getNodeText));
  return (rows[0] ?? []).map((_, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? '');
    return {
      wordLength: Math.max(...cells.flatMap((cell) => cell.split(' ')).map((word) => word.length)),
      cellLength: Math.max(...cells.map((cell) => cell.length)),
    };
  });
});

function getMinimumWidth(wordLength: number, fontScale: number): number {
  return wordLength * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING;
}

/** A table that never breaks a word. It scrolls sideways only if its longest words do not fit. */
export function MarkdownTable({ table, children }: { table: ASTNode; children: ReactNode }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const minimumWidth = measureColumns(table).reduce(
    (total, column) => total + getMinimumWidth(column.wordLength, fontScale),
    0
  );
  return (
    <ScrollView horizontal persistentScrollbar bounces={false} tabIndex={0} style={styles.frame}>
      <View role="table" style={{ width: Math.max(width - SIDE_INSETS, minimumWidth) }}>
        {children}
      </View>
    </ScrollView>
  );
}

export function MarkdownRow({ isHeader, children }: { isHeader: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {children}
    </View>
  );
}

/** `ancestors` lists the cell's row, section and table first. */
export function MarkdownCell({
  cell,
  ancestors,
  children,
}: {
  cell: ASTNode;
  ancestors: ASTNode[];
  children: ReactNode;
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [row, , table] = ancestors;
  const column = row && table && measureColumns(table)[row.children.indexOf(cell)];
  const size = column && {
    flexBasis: getMinimumWidth(column.wordLength, fontScale),
    flexGrow: column.cellLength - column.wordLength + 4,
  };
  return (
    <View role={cell.type === 'th' ? 'columnheader' : 'cell'} style={[styles.cell, size]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderRadius: 14,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: theme.tones.blue.badge },
  bodyRow: { borderTopWidth: 1, borderTopColor: theme.border },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 9 },
}));

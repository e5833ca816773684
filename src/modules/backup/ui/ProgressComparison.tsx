import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/format';
import { createThemedStyles } from '@/lib/theme';
import type { ProgressSummary } from '@/modules/sync/logic/summary';

const ROWS = [
  { label: 'Lessons done', field: 'lessonCount' },
  { label: 'Words met', field: 'wordCount' },
  { label: 'Total XP', field: 'totalXp' },
  { label: 'Day streak', field: 'streak' },
] as const;

interface ProgressComparisonProps {
  columns: { title: string; summary: ProgressSummary }[];
}

/** A table of progress figures. The last column is highlighted. */
export function ProgressComparison({ columns }: ProgressComparisonProps) {
  const styles = useStyles();
  const getColor = (index: number) => (index === columns.length - 1 ? 'green' : 'secondary');
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {columns.map(({ title }, index) => (
          <Text key={title} variant="caption" color={getColor(index)} style={styles.cell}>
            {title}
          </Text>
        ))}
      </View>
      {ROWS.map(({ label, field }) => (
        <View
          key={field}
          accessible
          role="group"
          accessibilityLabel={`${label}. ${columns.map(({ title, summary }) => `${title}: ${summary[field]}`).join('. ')}`}
          style={[styles.row, styles.dividedRow]}
        >
          <Text variant="secondary" style={styles.label}>
            {label}
          </Text>
          {columns.map(({ title, summary }, index) => (
            <Text key={title} variant="strong" color={getColor(index)} style={styles.cell}>
              {formatNumber(summary[field])}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  table: {
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: 16,
    backgroundColor: theme.page,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 6 },
  dividedRow: { borderTopWidth: 1, borderTopColor: theme.border },
  label: { flex: 4 },
  cell: { flex: 3, textAlign: 'right' },
}));

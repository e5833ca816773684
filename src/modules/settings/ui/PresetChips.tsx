import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';

interface PresetChipsProps<Value> {
  label: string;
  presets: Value[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of common values, as a shortcut beside a stepper. */
export function PresetChips<Value extends string | number>({
  label,
  presets,
  value,
  onChange,
}: PresetChipsProps<Value>) {
  return (
    <View role="radiogroup" accessibilityLabel={label} style={styles.row}>
      {presets.map((preset) => (
        <FilterChip
          key={preset}
          label={String(preset)}
          isSelected={preset === value}
          onPress={() => onChange(preset)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, marginVertical: 8 },
  chip: { flex: 1, paddingHorizontal: 0 },
});

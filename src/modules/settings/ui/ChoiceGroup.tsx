import { StyleSheet, View } from 'react-native';

import { OptionButton } from '@/components/OptionButton';
import type { Settings } from '@/state/schema';

interface Choice<Value> {
  value: Value;
  label: string;
  description: string;
}

export const XP_GOAL_CHOICES: Choice<number>[] = [
  { value: 10, label: '10 XP · Gentle', description: 'One lesson, about 4 minutes' },
  { value: 20, label: '20 XP · Steady', description: 'A lesson and some cards, about 8 minutes' },
  { value: 30, label: '30 XP · Keen', description: 'Two lessons and cards, about 12 minutes' },
  { value: 50, label: '50 XP · Intense', description: 'A real session, about 20 minutes' },
];

export const DIRECTION_CHOICES: Choice<Settings['direction']>[] = [
  {
    value: 'trEn',
    label: 'Turkish to English',
    description: 'Recognise words. The easiest start.',
  },
  { value: 'enTr', label: 'English to Turkish', description: 'Recall words for speaking.' },
  { value: 'both', label: 'Both ways', description: 'Two cards for each word.' },
];

interface ChoiceGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({ label, choices, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" accessibilityLabel={label} style={styles.group}>
      {choices.map((choice) => (
        <OptionButton
          key={choice.label}
          label={choice.label}
          description={choice.description}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 10 } });

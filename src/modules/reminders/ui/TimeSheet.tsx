import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { PresetChips } from '@/modules/settings/ui/PresetChips';

import { splitClockTime, stepClockTime, type ClockField } from '../logic/clockTime';

const PRESET_TIMES = ['08:00', '12:30', '19:00', '21:00'];

interface FieldStepperProps {
  field: ClockField;
  time: string;
  onChange: (time: string) => void;
}

function FieldStepper({ field, time, onChange }: FieldStepperProps) {
  return (
    <View style={styles.field}>
      <IconButton
        icon="chevron-up"
        tone="green"
        accessibilityLabel={`Later ${field}`}
        onPress={() => onChange(stepClockTime(time, field, 1))}
      />
      <Text variant="display">{splitClockTime(time)[field]}</Text>
      <IconButton
        icon="chevron-down"
        tone="green"
        accessibilityLabel={`Earlier ${field}`}
        onPress={() => onChange(stepClockTime(time, field, -1))}
      />
    </View>
  );
}

interface TimeSheetProps {
  initialTime: string;
  onSave: (time: string) => void;
  onClose: () => void;
}

export function TimeSheet({ initialTime, onSave, onClose }: TimeSheetProps) {
  const [time, setTime] = useState(initialTime);
  useAnnouncement(time);
  return (
    <BottomSheet accessibilityLabel="Reminder time" onClose={onClose}>
      <Text role="heading" variant="heading" isCentered>
        Reminder time
      </Text>
      <View style={styles.clock}>
        <FieldStepper field="hour" time={time} onChange={setTime} />
        <Text aria-hidden variant="display" color="secondary">
          :
        </Text>
        <FieldStepper field="minute" time={time} onChange={setTime} />
      </View>
      <PresetChips label="Suggested times" presets={PRESET_TIMES} value={time} onChange={setTime} />
      <Button label="Save" onPress={() => onSave(time)} hasTapGuard />
      <Button label="Cancel" variant="link" onPress={onClose} hasTapGuard />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  field: { minWidth: 80, alignItems: 'center', gap: 4 },
});

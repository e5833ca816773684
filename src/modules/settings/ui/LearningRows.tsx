import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { NEW_PER_DAY_RANGE, type Settings } from '@/state/schema';
import { updateAppData, useAppData } from '@/state/store';

import { ChoiceGroup, DIRECTION_CHOICES, XP_GOAL_CHOICES } from './ChoiceGroup';
import { PresetChips } from './PresetChips';
import { SheetRow } from './SheetRow';
import { getSettings, putSetting } from '../logic/settings';
import { setXpGoal } from '../logic/xpGoal';

const NEW_PER_DAY_PRESETS = [5, 10, 20, 30];

function saveSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
  updateAppData((data, now) => putSetting(data, name, value, now));
}

export function LearningRows() {
  const { xpGoal, newPerDay, direction, haptics } = useAppData(getSettings);
  const saveNewPerDay = (value: number) => saveSetting('newPerDay', value);
  return (
    <ListGroup>
      <SheetRow
        icon="flash"
        tone="amber"
        title="Daily goal"
        subtitle={`${xpGoal} XP a day`}
        explanation="It applies from today. Earlier days stay as they are."
      >
        <ChoiceGroup
          label="Daily goal"
          choices={XP_GOAL_CHOICES}
          value={xpGoal}
          onChange={(value) => updateAppData((data, now) => setXpGoal(data, value, now))}
        />
      </SheetRow>
      <SheetRow
        icon="albums"
        tone="blue"
        title="New cards"
        subtitle={`${newPerDay} a day`}
        explanation="How many to add each day. Choose 0 to review only the cards you have met."
      >
        <View style={styles.stepper}>
          <Stepper
            noun="new cards"
            {...NEW_PER_DAY_RANGE}
            value={newPerDay}
            onChange={saveNewPerDay}
          />
        </View>
        <PresetChips
          label="Suggested amounts"
          presets={NEW_PER_DAY_PRESETS}
          value={newPerDay}
          onChange={saveNewPerDay}
        />
      </SheetRow>
      <SheetRow
        icon="swap-horizontal"
        tone="blue"
        title="Card direction"
        subtitle={DIRECTION_CHOICES.find((choice) => choice.value === direction)?.label}
        explanation="Each direction keeps its own progress."
      >
        <ChoiceGroup
          label="Card direction"
          choices={DIRECTION_CHOICES}
          value={direction}
          onChange={(value) => saveSetting('direction', value)}
        />
      </SheetRow>
      <SwitchRow
        icon="pulse"
        tone="violet"
        title="Haptics"
        subtitle="Vibrate on each answer"
        isOn={haptics}
        onChange={(value) => saveSetting('haptics', value)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ stepper: { alignItems: 'center', marginVertical: 8 } });

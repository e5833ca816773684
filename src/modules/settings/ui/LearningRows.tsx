import { ListGroup, ListRow } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { NEW_PER_DAY_RANGE, type Settings } from '@/state/schema';
import { updateAppData, useAppData } from '@/state/store';

import { getSettings, putSetting } from '../logic/settings';
import { setXpGoal } from '../logic/xpGoal';
import { DIRECTION_CHOICES, XP_GOAL_CHOICES } from './ChoiceGroup';
import { ChoiceRow } from './ChoiceRow';

function saveSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
  updateAppData((data, now) => putSetting(data, name, value, now));
}

export function LearningRows() {
  const { xpGoal, newPerDay, direction, haptics } = useAppData(getSettings);
  return (
    <ListGroup>
      <ChoiceRow
        icon="flash"
        tone="amber"
        label="Daily goal"
        subtitle={`${xpGoal} XP a day`}
        explanation="It counts from today. Earlier days stay as they are."
        choices={XP_GOAL_CHOICES}
        value={xpGoal}
        onChange={(value) => updateAppData((data, now) => setXpGoal(data, value, now))}
      />
      <ListRow
        icon="albums"
        tone="blue"
        title="New cards a day"
        trailing={
          <Stepper
            noun="new cards"
            {...NEW_PER_DAY_RANGE}
            value={newPerDay}
            onChange={(value) => saveSetting('newPerDay', value)}
          />
        }
      />
      <ChoiceRow
        icon="swap-horizontal"
        tone="blue"
        label="Card direction"
        subtitle={DIRECTION_CHOICES.find((choice) => choice.value === direction)?.label}
        explanation="Each direction keeps its own progress."
        choices={DIRECTION_CHOICES}
        value={direction}
        onChange={(value) => saveSetting('direction', value)}
      />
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

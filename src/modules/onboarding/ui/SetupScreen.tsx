import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Controller, useForm, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Scene } from '@/components/illustrations/Scene';
import { ListGroup, ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { leaveOnboarding, navigateBack } from '@/lib/navigation';
import { LESSONS } from '@/modules/course/data/outline';
import { DEFAULT_SETTINGS } from '@/modules/settings/logic/settings';
import { ChoiceGroup, DIRECTION_CHOICES, XP_GOAL_CHOICES } from '@/modules/settings/ui/ChoiceGroup';
import { NEW_PER_DAY_RANGE } from '@/state/schema';
import { updateAppData, useAppData } from '@/state/store';

import { completeOnboarding, type OnboardingChoices } from '../logic/onboarding';

interface StepProps {
  control: Control<OnboardingChoices>;
}

function GoalStep({ control }: StepProps) {
  return (
    <Controller
      control={control}
      name="xpGoal"
      render={({ field }) => (
        <ChoiceGroup
          label="Daily goal"
          choices={XP_GOAL_CHOICES}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );
}

function CardsStep({ control }: StepProps) {
  return (
    <>
      <Controller
        control={control}
        name="newPerDay"
        render={({ field }) => (
          <ListGroup>
            <ListRow
              icon="albums"
              tone="blue"
              title="New cards a day"
              trailing={
                <Stepper
                  noun="new cards"
                  {...NEW_PER_DAY_RANGE}
                  value={field.value}
                  onChange={field.onChange}
                />
              }
            />
          </ListGroup>
        )}
      />
      <Controller
        control={control}
        name="direction"
        render={({ field }) => (
          <ChoiceGroup
            label="Card direction"
            choices={DIRECTION_CHOICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

function StartStep() {
  const isCompact = useIsCompactScreen();
  return (
    <>
      {!isCompact && <Scene name="ferry" />}
      <ListGroup>
        <ListRow
          icon="leaf"
          tone="green"
          title="New to Turkish"
          subtitle={`Begin with greetings, the first of ${LESSONS.length} short lessons.`}
        />
        <ListRow
          icon="compass"
          tone="blue"
          title="Know some already"
          subtitle="About ten minutes of questions find your level and skip what you know."
        />
      </ListGroup>
    </>
  );
}

const STEPS = [
  {
    title: 'Pick a daily goal',
    subtitle: 'Meet it each day to build a streak. You can change it later.',
    Fields: GoalStep,
  },
  {
    title: 'Set up your word cards',
    subtitle: 'The 1,000 most useful words come back just before you would forget them.',
    Fields: CardsStep,
  },
  {
    title: 'Where do you start?',
    subtitle: 'You can take the placement test later too, from the course map.',
    Fields: StartStep,
  },
];

export function SetupScreen() {
  const { control, getValues } = useForm<OnboardingChoices>({ defaultValues: DEFAULT_SETTINGS });
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];

  const isFinished = useAppData((data) => data.device.hasOnboarded);
  // The back button and the back swipe return to the previous step.
  usePreventRemove(stepIndex > 0 && !isFinished, () => setStepIndex(stepIndex - 1));

  function finishSetup(isPlacementChosen: boolean): void {
    updateAppData((data) => completeOnboarding(data, getValues()));
    leaveOnboarding();
    if (isPlacementChosen) router.push('/placement');
  }

  if (!step) return null;
  return (
    <Screen>
      <TopBar onAction={stepIndex === 0 ? navigateBack : () => setStepIndex(stepIndex - 1)}>
        <ProgressBar
          progress={(stepIndex + 1) / STEPS.length}
          accessibilityLabel="Setup progress"
        />
      </TopBar>
      <ScrollArea key={stepIndex} contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {step.title}
        </Text>
        <Text color="secondary" style={styles.subtitle}>
          {step.subtitle}
        </Text>
        <step.Fields control={control} />
      </ScrollArea>
      <Footer key={step.title}>
        {stepIndex < STEPS.length - 1 ? (
          <Button label="Continue" onPress={() => setStepIndex(stepIndex + 1)} hasTapGuard />
        ) : (
          <>
            <Button label="Start at A1" onPress={() => finishSetup(false)} hasTapGuard />
            <Button
              label="Take placement test"
              variant="outline"
              onPress={() => finishSetup(true)}
              hasTapGuard
            />
          </>
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: 20, paddingTop: 8 },
  subtitle: { marginTop: -8, marginBottom: 4 },
});

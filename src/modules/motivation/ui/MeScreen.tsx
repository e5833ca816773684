import { StyleSheet, View } from 'react-native';

import { GradientScrollArea } from '@/components/GradientScrollArea';
import { Screen } from '@/components/Screen';
import { useToday } from '@/state/today';

import { AchievementsCard } from './AchievementsCard';
import { FirstDayCard } from './FirstDayCard';
import { MeHeader } from './MeHeader';
import { StudyCalendar } from './StudyCalendar';
import { useFocusedAppData } from './useFocusedAppData';
import { WeeklyChart } from './WeeklyChart';
import { listAchievementStatuses } from '../logic/achievements';
import { getTotalXp } from '../logic/days';

export function MeScreen() {
  const data = useFocusedAppData();
  const today = useToday();
  return (
    <Screen hasGradientHeader>
      <GradientScrollArea>
        <MeHeader data={data} today={today} />
        <View style={styles.content}>
          {getTotalXp(data) === 0 && <FirstDayCard data={data} />}
          <WeeklyChart data={data} today={today} />
          <StudyCalendar data={data} today={today} />
          <AchievementsCard statuses={listAchievementStatuses(data, today)} />
        </View>
      </GradientScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, padding: 16 } });

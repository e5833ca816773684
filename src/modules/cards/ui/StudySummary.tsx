import { Button } from '@/components/Button';
import { ListGroup, ListRow } from '@/components/ListRow';
import { createXpStat } from '@/components/StatTile';
import { SummaryScreen } from '@/components/SummaryScreen';
import { formatCount, formatPercent } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { DailyGoalCard } from '@/modules/motivation/ui/DailyGoalCard';
import { useToday } from '@/state/today';

import { useCardsOverview } from './useCardsOverview';
import { describeNextCards } from '../logic/labels';
import { getRunTotals, type StudyRun } from '../logic/studyRun';

export function StudySummary({ run, onUndo }: { run: StudyRun; onUndo: () => void }) {
  const today = useToday();
  const overview = useCardsOverview();
  const { xp, finishedCount, recallRate } = getRunTotals(run);
  // Above 0 when the run crossed midnight.
  const pendingCount = overview.dueCount + overview.newCount;
  const nextStep =
    pendingCount > 0
      ? {
          title: `${formatCount(pendingCount, 'more card')} today`,
          subtitle: 'Find them on the Cards tab.',
        }
      : { title: 'All done for today', subtitle: describeNextCards(overview, today) };
  return (
    <SummaryScreen
      icon="albums"
      title="Harika!"
      subtitle={`Wonderful. ${formatCount(finishedCount, 'card')} studied.`}
      stats={[
        createXpStat(xp),
        {
          icon: 'locate',
          tone: 'green',
          label: 'Recalled',
          value: recallRate,
          formatValue: formatPercent,
        },
        { icon: 'albums', tone: 'blue', label: 'Cards', value: finishedCount },
      ]}
      actions={
        <>
          <Button label="Continue" onPress={navigateBack} hasTapGuard />
          <Button
            label="Undo last grade"
            variant="link"
            icon="arrow-undo"
            onPress={onUndo}
            hasTapGuard
          />
        </>
      }
    >
      <DailyGoalCard />
      <ListGroup>
        <ListRow icon="calendar" tone="blue" {...nextStep} />
      </ListGroup>
    </SummaryScreen>
  );
}

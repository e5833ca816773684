import { router } from 'expo-router';

import { LeaveGuard } from '@/components/LeaveGuard';
import { MessageScreen } from '@/components/MessageScreen';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { updateAppData, useAppData } from '@/state/store';

import { AttemptResult } from './AttemptResult';
import { QuestionSegments } from './QuestionSegments';
import { QuestionStep } from './QuestionStep';
import { StopOffer } from './StopOffer';
import { TestScreen } from './TestScreen';
import { getCurrentQuestionId } from '../logic/answerQuestion';
import { findAttempt, getAttemptTitle, getQuestionCount, putAttempt } from '../logic/attempts';
import { isStopOffered } from '../logic/outcome';

/** Shows the stored attempt: its current question or, once it is finished, its result. */
export function AttemptScreen() {
  const attempt = useAppData(findAttempt);
  if (!attempt) {
    return (
      <MessageScreen
        icon="compass"
        tone="blue"
        title="No test in progress"
        message="A placement test finds your level and skips the lessons that you already know."
        actionLabel="Take placement test"
        onAction={() => router.replace('/placement')}
      />
    );
  }
  const questionId = getCurrentQuestionId(attempt);
  if (!questionId) return <AttemptResult attempt={attempt} />;

  const index = attempt.answers.length;
  const count = getQuestionCount(attempt);
  return (
    <TestScreen>
      <TopBar
        action="close"
        title={getAttemptTitle(attempt)}
        trailing={
          <Text variant="label" color="secondary">
            {index + 1}/{count}
          </Text>
        }
      />
      <QuestionSegments currentIndex={index} count={count} />
      {attempt.kind === 'test' && isStopOffered(attempt) ? (
        <StopOffer isRetest={attempt.isRetest} />
      ) : (
        <QuestionStep
          key={questionId}
          questionId={questionId}
          seed={attempt.seed + index}
          isLast={index === count - 1}
        />
      )}
      <LeaveGuard
        title="Leave the test?"
        message="These answers won’t count, and your progress stays as it is. You can take a new test whenever you like."
        onLeave={() => updateAppData((data) => putAttempt(data, null))}
      />
    </TestScreen>
  );
}

import { router } from 'expo-router';

import { ListGroup, ListRow } from '@/components/ListRow';

import type { Attempt } from '../data/schema';
import { getAttemptTitle, getQuestionCount } from '../logic/attempts';

/** Offers the unfinished attempt that starting another one would discard. */
export function InterruptedAttemptRow({ attempt }: { attempt: Attempt }) {
  const position = `${attempt.answers.length + 1} of ${getQuestionCount(attempt)}`;
  return (
    <ListGroup>
      <ListRow
        icon="play"
        tone="amber"
        title={`Resume: ${getAttemptTitle(attempt)}`}
        subtitle={`You were on question ${position}. A new test replaces it.`}
        onPress={() => router.dismissTo('/placement/attempt')}
      />
    </ListGroup>
  );
}

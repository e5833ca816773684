import { Button } from '@/components/Button';

import { ProblemView } from './ProblemView';
import type { LaunchProblem } from './useLaunch';

const PROBLEM_TEXTS: Record<LaunchProblem, { title: string; message: string }> = {
  damaged: {
    title: 'Some progress can’t be read',
    message:
      'Nothing has been deleted. If you continue, Adım keeps the damaged part aside and opens the rest. A backup or your profile can fill the gap.',
  },
  newerVersion: {
    title: 'Please update Adım',
    message:
      'Your progress was saved by a newer version of the app. It is safe, and will open once you update.',
  },
  unavailable: {
    title: 'Your progress didn’t open',
    message:
      'The phone’s storage didn’t respond, and nothing has been changed. Free some space or restart the phone, then try again.',
  },
};

interface LaunchProblemViewProps {
  problem: LaunchProblem;
  onRetry: (options: { isDamageAccepted: boolean }) => void;
}

export function LaunchProblemView({ problem, onRetry }: LaunchProblemViewProps) {
  return (
    <ProblemView
      {...PROBLEM_TEXTS[problem]}
      actions={
        <>
          <Button label="Try again" onPress={() => onRetry({ isDamageAccepted: false })} />
          {problem === 'damaged' && (
            <Button
              label="Continue with the rest"
              variant="outline"
              onPress={() => onRetry({ isDamageAccepted: true })}
            />
          )}
        </>
      }
    />
  );
}

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { useAnnouncement } from '@/components/useAnnouncement';
import { updateAppData } from '@/state/store';

import { declineStop, stopAttempt } from '../logic/answerQuestion';
import { NEAR_MISS_SCORE, PASS_SCORE } from '../logic/rules';

const TITLE = 'A pass is out of reach';

export function StopOffer({ isRetest }: { isRetest: boolean }) {
  useAnnouncement(TITLE);
  const retestNote = isRetest ? '' : ` A score of ${NEAR_MISS_SCORE} still earns a fresh try.`;
  return (
    <>
      <EmptyState
        icon="flag"
        tone="blue"
        title={TITLE}
        message={`You can’t get to ${PASS_SCORE} this time. Stop to see your answers, or carry on.${retestNote}`}
      />
      <Footer>
        <Button
          label="Stop and see my result"
          tone="blue"
          onPress={() => updateAppData(stopAttempt)}
          hasTapGuard
        />
        <Button
          label="Carry on"
          variant="outline"
          tone="blue"
          onPress={() => updateAppData(declineStop)}
          hasTapGuard
        />
      </Footer>
    </>
  );
}

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { describeReviewLock } from '@/modules/course/logic/labels';
import { getCourseProgress, isReviewOpen } from '@/modules/course/logic/progress';
import { useUnitParam } from '@/modules/course/ui/useUnitParam';
import { useAppData } from '@/state/store';

import { LockedScreen } from './LockedScreen';
import { RunPlayer } from './RunPlayer';

export function ReviewScreen() {
  const unit = useUnitParam();
  const progress = useAppData(getCourseProgress);
  if (!unit) return <NotFoundScreen />;
  if (!isReviewOpen(progress, unit))
    return <LockedScreen title="This review is locked" message={describeReviewLock(unit)} />;
  return <RunPlayer key={unit.id} target={{ kind: 'review', unitId: unit.id }} />;
}

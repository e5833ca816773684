import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { findLesson } from '@/modules/course/data/outline';
import { describeLessonLock } from '@/modules/course/logic/labels';
import { getCourseProgress, getLessonStatus } from '@/modules/course/logic/progress';
import { useAppData } from '@/state/store';

import { LockedScreen } from './LockedScreen';
import { RunPlayer } from './RunPlayer';

export function LessonScreen() {
  const lessonId = Number(useLocalSearchParams<{ id: string }>().id);
  const status = useAppData((data) => getLessonStatus(getCourseProgress(data), lessonId));
  const lesson = findLesson(lessonId);
  if (!lesson) return <NotFoundScreen />;
  if (status === 'locked')
    return <LockedScreen title="This lesson is locked" message={describeLessonLock(lesson)} />;
  return <RunPlayer key={lessonId} target={{ kind: 'lesson', lessonId }} />;
}

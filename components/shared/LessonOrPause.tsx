import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { openLesson } from '@/utils/navigation';

interface Props extends Pick<ComponentProps<typeof Button>, 'kind' | 'label'> {
  lessonId: string | undefined;
}

/** What to do about a regret: read the lesson on it, or start a Pause where there is none. */
export function LessonOrPause({ lessonId, ...button }: Props): ReactElement {
  return lessonId ? (
    <Button {...button} icon="GraduationCap" onPress={() => openLesson(lessonId)} />
  ) : (
    <Button {...button} icon="Pause" onPress={() => router.navigate('/pause')} />
  );
}

import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { learnCopy as copy } from '@/constants/copy/learn';
import { LESSONS } from '@/data/lessons';
import { useAppSelector } from '@/store/hooks';
import { selectLessonProgress } from '@/store/selectors/habits';
import type { Lesson } from '@/types/content';
import { openLesson } from '@/utils/navigation';

function LessonCard({
  lesson: { id, title, summary, minutes, pages },
}: {
  lesson: Lesson;
}): ReactElement {
  const progress = useAppSelector((state) => selectLessonProgress(state, id));
  const started =
    progress && copy.page(Math.min(progress.lastPage + 1, pages.length), pages.length);
  return (
    <Card testID="lesson-row" onPress={() => openLesson(id)}>
      <Text variant="heading">{title}</Text>
      <Text color="textMuted">{summary}</Text>
      <Row wrap>
        <Badge label={copy.minutes(minutes)} />
        {progress?.completedAt ? (
          <Badge tone="accent" label={copy.completed} />
        ) : (
          <Badge label={started ?? copy.notStarted} />
        )}
      </Row>
    </Card>
  );
}

export function LearnScreen(): ReactElement {
  return (
    <Screen kind="tab" title={common.tabs.learn}>
      <Text color="textMuted">{copy.intro}</Text>
      {LESSONS.map((lesson) => (
        <LessonCard key={lesson.id} lesson={lesson} />
      ))}
    </Screen>
  );
}

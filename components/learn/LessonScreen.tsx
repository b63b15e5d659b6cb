import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Marks';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { learnCopy as copy } from '@/constants/copy/learn';
import { LESSONS } from '@/data/lessons';
import { moveInLesson } from '@/store/actions/lessons';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLessonProgress } from '@/store/selectors/habits';
import type { Lesson } from '@/types/content';
import { goBack } from '@/utils/navigation';

function Player({ lesson: { id, title, pages, quiz, sources } }: { lesson: Lesson }): ReactElement {
  const dispatch = useAppDispatch();
  const lastPage = useAppSelector((state) => selectLessonProgress(state, id)?.lastPage ?? 0);
  // The check is the page after the last.
  const [page, setPage] = useState(Math.min(lastPage, pages.length));
  const [answer, setAnswer] = useState<number>();
  const isCheck = page === pages.length;
  const position = isCheck ? copy.check : copy.page(page + 1, pages.length);

  const turnTo = (next: number): void => {
    dispatch(moveInLesson(id, next, { hasFinishedPage: next > page }));
    setPage(next);
  };
  const choose = (index: number): void => {
    dispatch(moveInLesson(id, 0, { hasFinishedLesson: true }));
    setAnswer(index);
  };

  const footer =
    answer !== undefined ? (
      <Button label={common.done} onPress={goBack} />
    ) : (
      <Row>
        {page > 0 && (
          <Button grow kind="secondary" label={copy.previous} onPress={() => turnTo(page - 1)} />
        )}
        {!isCheck && <Button grow label={common.next} onPress={() => turnTo(page + 1)} />}
      </Row>
    );
  return (
    <Screen kind="modal" title={title} overline={position} footer={footer}>
      <ProgressBar label={position} share={(page + 1) / (pages.length + 1)} />
      <Card>
        <Text variant="lead" aria-live="polite">
          {pages[page] ?? quiz.question}
        </Text>
      </Card>
      {page === pages.length - 1 && (
        <Text variant="caption" color="textMuted">
          {copy.sources(sources)}
        </Text>
      )}
      {isCheck &&
        answer === undefined &&
        quiz.options.map((option, index) => (
          <Button key={option} kind="secondary" label={option} onPress={() => choose(index)} />
        ))}
      {answer !== undefined && (
        <Card
          title={
            answer === quiz.answerIndex
              ? copy.right
              : copy.wrong(quiz.options[quiz.answerIndex] ?? '')
          }
        >
          <Text role="alert">{quiz.explanation}</Text>
        </Card>
      )}
    </Screen>
  );
}

export function LessonScreen(): ReactElement {
  const { id } = useLocalSearchParams();
  const lesson = LESSONS.find((candidate) => candidate.id === id);
  if (lesson) return <Player key={lesson.id} lesson={lesson} />;
  return (
    <Screen kind="page">
      <Message icon="GraduationCap" title={copy.missingTitle} body={copy.missingBody} />
    </Screen>
  );
}

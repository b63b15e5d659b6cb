import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ANSWER_NAMES, importCopy as copy, QUESTION_COPY } from '@/constants/copy/imports';
import type { Answers, Question } from '@/rules/statements/types';
import { dotted } from '@/utils/format/dotted';

interface Props {
  questions: readonly Question[];
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

function nameOf(option: Question['options'][number]): string {
  return 'example' in option ? dotted(option.heading, option.example) : ANSWER_NAMES[option.value];
}

/** What the file cannot settle, each with the likeliest answer chosen. */
export function Questions({ questions, answers, onAnswer }: Props): ReactElement {
  return (
    <Card>
      <Text variant="caption" color="warning">
        {copy.checkAnswers}
      </Text>
      <Column>
        {questions.map(({ about, options, proposed }) => (
          <ChipGroup
            key={about}
            label={QUESTION_COPY[about]}
            values={options.map(({ value }) => value)}
            names={Object.fromEntries(options.map((option) => [option.value, nameOf(option)]))}
            chosen={answers[about] ?? proposed}
            onChoose={(value) => onAnswer({ [about]: value })}
          />
        ))}
      </Column>
    </Card>
  );
}

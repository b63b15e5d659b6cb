import { excerptOf } from '../cells/payee';
import type { Column, Table } from '../table/types';
import type { Answers, ColumnTopic, Question, ReaderSettings } from '../types';

/** What each step of reading a table works from. */
export interface Context extends ReaderSettings {
  table: Table;
  answers: Answers;
  /** Grows as the steps meet what the file cannot settle. */
  questions: Question[];
}

/** Lists a question, and gives the user's answer to it, or else the proposed one. */
export function ask<Asked extends Question>(context: Context, question: Asked): Asked['proposed'] {
  if (!context.questions.some(({ about }) => about === question.about))
    context.questions.push(question);
  const answer = context.answers[question.about];
  return question.options.find(({ value }) => value === answer)?.value ?? question.proposed;
}

export function askColumn(
  context: Context,
  about: ColumnTopic,
  columns: Column[],
  proposed: Column,
): Column {
  const valueOf = ({ index }: Column): string => String(index + 1);
  const options = columns.map((column) => ({
    value: valueOf(column),
    heading: excerptOf(column.heading) || null,
    example: excerptOf(column.sample[0] ?? ''),
  }));
  const answer = ask(context, { about, options, proposed: valueOf(proposed) });
  return columns.find((column) => valueOf(column) === answer) ?? proposed;
}

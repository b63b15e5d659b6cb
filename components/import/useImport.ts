import { useState } from 'react';
import { importCopy as copy } from '@/constants/copy/imports';
import { STATEMENT_LIMITS } from '@/rules/statements/limits';
import { REFUSALS } from '@/rules/statements/messages';
import type { Answers, OpenedStatement, Reading } from '@/rules/statements/types';
import { device } from '@/services/device';
import { pickFile } from '@/services/pickFile';
import type { Proposal } from '@/store/actions/importStatement';
import { useAppStore } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { selectCurrency } from '@/store/selectors/settings';
import { languageTag } from '@/utils/platform/locale';
import type { Engine } from './engine';
import { engineCode } from './engineCode';

export type Step = keyof typeof copy.steps;

export interface Previewed {
  stage: 'preview';
  engine: Engine;
  file: OpenedStatement;
  answers: Answers;
  reading: Reading;
  proposal: Proposal;
}

/** The file is let go, since it holds account numbers. */
interface Done extends Pick<Previewed, 'engine' | 'proposal'> {
  stage: 'done';
}

export interface Import {
  shown: Previewed | Done | undefined;
  /** The work under way. */
  step: Step | undefined;
  problem: string | undefined;
  pick(): void;
  answer(previewed: Previewed, answers: Answers): void;
  takeIn(previewed: Previewed, rows: ReadonlySet<number>): void;
  confirm(previewed: Previewed): void;
  startOver(): void;
}

/** Resolves to what to tell the user if it could not be done. */
type Work = Promise<string | void>;

export function useImport(): Import {
  const { dispatch, getState } = useAppStore();
  const [shown, setShown] = useState<Import['shown']>();
  const [step, setStep] = useState<Step>();
  const [problem, setProblem] = useState<string>();

  /** Each step holds the thread, so its name is painted first. */
  function begin(next: Step): Promise<void> {
    setStep(next);
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }

  async function run(work: () => Work): Promise<void> {
    if (step) return;
    setProblem(undefined);
    const failure = await work().catch((error: unknown) => {
      device.reportFailure('import_failed', error);
      return copy.problems.unreadable;
    });
    setStep(undefined);
    if (failure) setProblem(failure);
  }

  async function read(
    engine: Engine,
    file: OpenedStatement,
    answers: Answers,
    earlier?: Proposal,
  ): Work {
    await begin('reading');
    const state = getState();
    const own = {
      locale: languageTag(),
      currency: selectCurrency(state),
      today: selectToday(state),
    };
    const reading = engine.readStatement(file, own, answers);
    if ('refused' in reading) return reading.refused;
    await begin('comparing');
    // Rows are taken in by position, which holds only while the same lines can be read.
    const takenIn = earlier?.rows.length === reading.rows.length ? earlier.takenIn : undefined;
    const proposal = await dispatch(engine.proposeImport(reading.rows, takenIn));
    setShown({ stage: 'preview', engine, file, answers, reading, proposal });
  }

  async function pick(): Work {
    const bytes = await pickFile(STATEMENT_LIMITS.bytes);
    if (!bytes) return undefined;
    setShown(undefined);
    if (bytes === 'tooLarge') return REFUSALS.tooLarge;
    await begin('opening');
    const engine = (await engineCode.load().catch(() => undefined))?.engine();
    if (!engine) return copy.problems.readerMissing;
    const file = await engine.openStatement(bytes);
    return 'refused' in file ? file.refused : read(engine, file, {});
  }

  async function takeIn(previewed: Previewed, rows: ReadonlySet<number>): Work {
    await begin('comparing');
    const proposal = await dispatch(previewed.engine.proposeImport(previewed.reading.rows, rows));
    setShown({ ...previewed, proposal });
  }

  async function confirm({ engine, proposal: proposed }: Previewed): Work {
    await begin('saving');
    const proposal = await dispatch(engine.confirmImport(proposed));
    if (typeof proposal === 'string') return copy.problems[proposal];
    setShown({ stage: 'done', engine, proposal });
  }

  return {
    shown,
    step,
    problem,
    pick: () => void run(pick),
    answer: ({ engine, file, answers, proposal }, given) =>
      void run(() => read(engine, file, { ...answers, ...given }, proposal)),
    takeIn: (previewed, rows) => void run(() => takeIn(previewed, rows)),
    confirm: (previewed) => void run(() => confirm(previewed)),
    startOver: () => void run(async () => setShown(undefined)),
  };
}

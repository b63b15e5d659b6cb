import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ValidationError } from 'yup';
import * as field from '@/rules/fields';
import { LIMITS } from '@/rules/limits';
import type { Purchase } from '@/rules/records';
import { shorten } from '@/rules/text';
import { editPurchase } from '@/store/actions/purchases';
import { useAppDispatch } from '@/store/hooks';

const PAUSE_MS = 300;

export interface NoteDraft {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  /** Stores what the last pause in the typing has not. */
  save: () => void;
}

function problemWith(note: string): string | undefined {
  try {
    field.note.validateSync(note);
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.message;
  }
}

/** A purchase's note, stored as it is typed. Of one that is too long, as much as fits is stored. */
export function useNoteDraft({ id, note }: Purchase): NoteDraft {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState<string>();
  const saved = useRef(typed);
  const save = useLatestCallback((): void => {
    if (typed === undefined || typed === saved.current) return;
    saved.current = typed;
    const kept = shorten(typed.trim(), LIMITS.note);
    if (!problemWith(kept)) dispatch(editPurchase(id, { note: kept || null }));
  });
  useEffect(() => {
    const timer = setTimeout(save, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, save]);
  useEffect(() => save, [save]);
  return {
    value: typed ?? note ?? '',
    error: typed ? problemWith(typed) : undefined,
    onChangeText: setTyped,
    save,
  };
}

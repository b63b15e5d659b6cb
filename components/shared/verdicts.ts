import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Marks';
import type { Colors } from '@/constants/theme';
import type { Verdict } from '@/types/vocabulary';

/** Left to right, as they are swiped. */
export const VERDICTS: Verdict[] = ['regret', 'neutral', 'worth_it'];

export interface VerdictLook {
  icon: IconName;
  tone: Tone;
  tint: keyof Colors;
}

export const VERDICT_LOOKS: Record<Verdict, VerdictLook> = {
  regret: { icon: 'ThumbsDown', tone: 'regret', tint: 'regretTint' },
  neutral: { icon: 'Minus', tone: 'textMuted', tint: 'surface' },
  worth_it: { icon: 'ThumbsUp', tone: 'accent', tint: 'accentTint' },
};

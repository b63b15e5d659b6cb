import type { Mood, Trigger } from './vocabulary';

export type LessonTopic =
  'flash_sale' | 'scarcity' | 'checkout_nudge' | 'anchoring' | 'social_proof' | 'other';

export interface Lesson {
  id: string;
  title: string;
  /** One line for the list and for Home. */
  summary: string;
  topic: LessonTopic;
  minutes: number;
  /** The triggers and moods whose patterns lead to this lesson. */
  helpsWith: (Trigger | Mood)[];
  /** A blank line separates a page's paragraphs. */
  pages: string[];
  /** Shown under the last page. */
  sources: string[];
  quiz: { question: string; options: string[]; answerIndex: number; explanation: string };
}

export interface Tip {
  id: string;
  title: string;
  body: string;
  /** Empty for a tip that suits anyone. */
  triggers: Trigger[];
  /** Without one, the tip leads to Pause. */
  lessonId?: string;
}

export interface ChallengeTemplate {
  id: string;
  title: string;
  /** What the user confirms with each daily check. */
  description: string;
  durationDays: number;
}

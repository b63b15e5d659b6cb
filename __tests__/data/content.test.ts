import { CHALLENGE_TEMPLATES } from '@/data/challenges';
import { LESSONS } from '@/data/lessons';
import { TIPS } from '@/data/tips';
import { isIdentifier } from '@/rules/fields';
import { chooseTip, latestTagged, recentTriggers, withTipSeen } from '@/rules/tips';
import { TRIGGERS } from '@/types/vocabulary';
import { purchaseOf } from '../harness/device';

it.each(Object.entries({ LESSONS, TIPS, CHALLENGE_TEMPLATES }))(
  '%s have distinct ids that can be synced',
  (_name, items) => {
    expect(new Set(items.map(({ id }) => id).filter(isIdentifier)).size).toBe(items.length);
  },
);

it.each(LESSONS)(
  'the lesson $id takes about two minutes and can be answered',
  ({ pages, quiz, sources }) => {
    const words = pages.join(' ').split(/\s+/).length;
    expect(words).toBeGreaterThan(200);
    expect(words).toBeLessThan(500);
    expect(pages.length).toBeGreaterThan(3);
    expect(quiz.options[quiz.answerIndex]).toBeDefined();
    expect(new Set(quiz.options).size).toBe(quiz.options.length);
    expect(sources).not.toEqual([]);
  },
);

it('has a lesson on every named topic', () => {
  expect(LESSONS.map(({ topic }) => topic)).toEqual(
    expect.arrayContaining([
      'flash_sale',
      'scarcity',
      'checkout_nudge',
      'anchoring',
      'social_proof',
    ]),
  );
});

describe('tips', () => {
  it('lead only to lessons that exist', () => {
    expect(
      TIPS.filter(({ lessonId }) => lessonId && !LESSONS.some(({ id }) => id === lessonId)),
    ).toEqual([]);
  });

  it.each(TRIGGERS)('answer the recent trigger %s', (trigger) => {
    const older = Array.from({ length: 30 }, () =>
      purchaseOf('old', { trigger: 'ad', ratedAt: '2026-03-01T10:00:00Z' }),
    );
    const newer = Array.from({ length: 10 }, () =>
      purchaseOf('new', { trigger, ratedAt: '2026-03-02T10:00:00Z' }),
    );
    const recent = recentTriggers([older, newer, older].map(latestTagged));
    expect(recent).toEqual(Array(10).fill(trigger));
    expect(chooseTip(TIPS, [], recent).triggers).toContain(trigger);
    expect(TIPS.filter(({ triggers }) => triggers.includes(trigger)).length).toBeGreaterThan(4);
  });

  it('all come before any comes again, and none comes twice in 150 cards', () => {
    let seen: string[] = [];
    const shown = Array.from({ length: 3 * TIPS.length }, () => {
      const { id } = chooseTip(TIPS, seen, ['sale']);
      seen = withTipSeen(seen, id);
      return id;
    });
    expect(new Set(shown.slice(0, TIPS.length)).size).toBe(TIPS.length);
    expect(shown.filter((id, index) => shown.slice(index + 1, index + 31).includes(id))).toEqual(
      [],
    );
  });
});

import type { Category } from '@/types/vocabulary';

/** `hue` tints the tile behind the emoji, faintly enough to suit both themes. */
export const CATEGORY_LOOKS: Record<Category, { emoji: string; hue: string }> = {
  dining: { emoji: '🍜', hue: '#F08A3C' },
  groceries: { emoji: '🥕', hue: '#7DB343' },
  shopping: { emoji: '🛍️', hue: '#E066A6' },
  clothing: { emoji: '👕', hue: '#3FA7D6' },
  beauty: { emoji: '💄', hue: '#E87C9A' },
  electronics: { emoji: '🎧', hue: '#6C8AE4' },
  entertainment: { emoji: '🎟️', hue: '#E5B02E' },
  transport: { emoji: '🚌', hue: '#4C9BE8' },
  travel: { emoji: '🧳', hue: '#C28B54' },
  subscriptions: { emoji: '🔁', hue: '#2FB5C4' },
  bills: { emoji: '🧾', hue: '#8793A3' },
  health: { emoji: '🩺', hue: '#45B8A0' },
  other: { emoji: '📦', hue: '#A79577' },
};

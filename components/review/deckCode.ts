import { lazyCode } from '@/utils/lazyCode';

/** The gesture and animation libraries are a third of the app, and only the deck needs them. */
export const deckCode = lazyCode(() => import('./Deck'));

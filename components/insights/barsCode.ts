import { lazyCode } from '@/utils/lazyCode';

export const barsCode = lazyCode(() => import('./Bars'));

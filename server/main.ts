import { isMainThread } from 'node:worker_threads';

// The server ships as one file, which an export's thread runs too. Each loads only its own part.
void (isMainThread ? import('./program') : import('./me/readingThread'));

import type { sync as source } from '../ja/sync';

export const sync: typeof source = {};

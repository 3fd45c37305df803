import type { schedule as source } from '../ja/schedule';

export const schedule: typeof source = {};

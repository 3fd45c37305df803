import type { records as source } from '../ja/records';

export const records: typeof source = {};

import type { settings as source } from '../ja/settings';

export const settings: typeof source = {};

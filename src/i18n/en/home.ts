import type { home as source } from '../ja/home';

export const home: typeof source = {};

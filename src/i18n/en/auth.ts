import type { auth as source } from '../ja/auth';

export const auth: typeof source = {};

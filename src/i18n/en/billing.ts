import type { billing as source } from '../ja/billing';

export const billing: typeof source = {};

import type { templates as source } from '../ja/templates';

export const templates: typeof source = {};

import type { editor as source } from '../ja/editor';

export const editor: typeof source = {};

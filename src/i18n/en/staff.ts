import type { staff as source } from '../ja/staff';

export const staff: typeof source = {};

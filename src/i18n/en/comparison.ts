import type { comparison as japanese } from '../ja/comparison';

export const comparison: typeof japanese = {};

import type { review as japanese } from '../ja/review';

export const review: typeof japanese = {};

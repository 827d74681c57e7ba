import type { premium as japanese } from '../ja/premium';

export const premium: typeof japanese = {};

import type { result as japanese } from '../ja/result';

export const result: typeof japanese = {};

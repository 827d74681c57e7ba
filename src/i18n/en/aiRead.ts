import type { aiRead as japanese } from '../ja/aiRead';

export const aiRead: typeof japanese = {};

import type { scan as japanese } from '../ja/scan';

export const scan: typeof japanese = {};

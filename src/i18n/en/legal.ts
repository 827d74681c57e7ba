import type { legal as japanese } from '../ja/legal';

export const legal: typeof japanese = {};

import type { dictionary as japanese } from '../ja/dictionary';

export const dictionary: typeof japanese = {};

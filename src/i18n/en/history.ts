import type { history as japanese } from '../ja/history';

export const history: typeof japanese = {};

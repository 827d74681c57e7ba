import type { cards as japanese } from '../ja/cards';

export const cards: typeof japanese = {};

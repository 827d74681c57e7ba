import type { report as japanese } from '../ja/report';

export const report: typeof japanese = {};

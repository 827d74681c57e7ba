import type { profiles as japanese } from '../ja/profiles';

export const profiles: typeof japanese = {};

import type { onboarding as japanese } from '../ja/onboarding';

export const onboarding: typeof japanese = {};

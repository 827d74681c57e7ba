import type { onboarding as japanese } from '../ja/onboarding';

export const onboarding: typeof japanese = {
  progress: '{{stepNumber}} / {{stepCount}}',
  progressLabel: 'Step {{stepNumber}} of {{stepCount}}',
  welcome: {
    title: 'Snap a label. See its additives and allergens.',
    previewLabel: 'An example result, with an avoided ingredient flagged',
    previewHeading: 'Ingredients',
    previewBadge: 'Found it!',
    privacy: { title: 'Photos and text stay here', detail: 'They are sent only when you confirm' },
    misreads: { title: 'Always check the actual label', detail: 'Words can be misread or missed' },
    medical: {
      title: 'This is not medical advice',
      detail: 'Ask a doctor about any health concern',
    },
    next: 'I understand',
  },
  child: {
    title: 'Who are you\nchoosing for?',
    message: 'Add a child to flag what they avoid and to see intake guides for their weight.',
    changeLater: 'You can change this later',
    next: 'Save and continue',
    skip: 'Add later',
  },
  privacy: {
    title: 'Either way,\neverything works',
    titleWithoutPrompt: 'About your privacy',
    message: "Next, you'll be asked about tracking. Declining changes no feature.",
    analyticsDetail: 'Includes crash reports',
    noContent: { title: 'No photos or text in it', detail: "What's on a label is never collected" },
    noAccount: 'No ads and no account',
    next: 'Continue',
  },
};

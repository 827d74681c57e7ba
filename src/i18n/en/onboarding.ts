import type { onboarding as japanese } from '../ja/onboarding';

export const onboarding: typeof japanese = {
  progress: '{{stepNumber}} / {{stepCount}}',
  progressLabel: 'Step {{stepNumber}} of {{stepCount}}',
  welcome: {
    title: 'Additives and allergens, at a glance.',
    previewLabel: 'An example result, with an avoided ingredient flagged',
    previewHeading: 'Ingredients',
    previewBadge: 'Found it!',
    privacy: { title: 'Kept on this phone', detail: 'Sent only when you confirm' },
    misreads: { title: 'Check the actual label', detail: 'Words can be misread' },
    medical: {
      title: 'Not medical advice',
      detail: 'Ask a doctor if in doubt',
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
    message: "Next, you'll be asked about tracking. Every feature works if you decline.",
    analyticsDetail: 'Includes crash reports',
    noContent: { title: 'No photos or label text', detail: "What's on a label is never collected" },
    noAccount: 'No ads, no account',
    next: 'Continue',
  },
};

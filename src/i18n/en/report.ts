import type { report as japanese } from '../ja/report';

export const report: typeof japanese = {
  title: 'Report this label',
  message:
    'The image and text below are sent anonymously. Used only to improve reading and deleted within 90 days.',
  text: 'Text to send with it',
  privacyHint: 'Check that no name or address is showing.',
  send: 'Send anonymously',
  sendAgain: 'Send again',
  sent: 'Report sent',
  failed: "Couldn't send the report",
  draftKept: 'Your draft is still here.',
  unsent: {
    title: 'Analyse without sending your report?',
    message: 'The text you wrote for the report will be lost.',
    confirm: 'Analyse without sending',
  },
};

import type { aiRead as japanese } from '../ja/aiRead';

export const aiRead: typeof japanese = {
  open: 'AI read',
  title: 'Send this image to the AI?',
  message: 'A cloud AI ({{providerName}}) will transcribe the text.',
  onlyCrop: { title: 'Only this crop is sent', detail: 'No family profiles or history' },
  notStored: {
    title: "The app's server doesn't keep it",
    detail: 'The AI provider may keep it for a time',
  },
  send: 'Send and read',
  failedTitle: "Couldn't read, try again",
  failureDetails: {
    offline: 'Nothing was sent. You can still edit the text.',
    unreachable: "The server couldn't be reached. You can still edit the text.",
    failed: 'Your text is unchanged, and you can still edit it.',
  },
};

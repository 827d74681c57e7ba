import type { aiRead as japanese } from '../ja/aiRead';

export const aiRead: typeof japanese = {
  open: 'AI read',
  title: 'Send this image to the AI?',
  message: 'A cloud AI ({{providerName}}) will transcribe the text.',
  onlyCrop: { title: 'Only this crop is sent', detail: 'No family details and no history' },
  notStored: {
    title: "The app's server doesn't keep it",
    detail: 'The AI provider may keep it for a time',
  },
  send: 'Send and read',
  failedTitle: "Couldn't read, try again",
  failureDetails: {
    offline: 'Nothing was sent. You can correct the text by hand.',
    unreachable: "The server couldn't be reached. You can correct the text by hand.",
    failed: 'Your text is unchanged, and you can correct it by hand.',
  },
};

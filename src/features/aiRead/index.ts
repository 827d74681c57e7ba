export { AiReadFailureNotice } from './components/AiReadFailureNotice';
export { AiReadSheet } from './components/AiReadSheet';
export { type AiRead, useAiRead } from './hooks/useAiRead';

import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { QUESTION_URL } from '@/widgets/question-content';

export function addQuestionTapListener(listener: () => void): () => void {
  function handleUrl(url: string | null): void {
    if (url !== QUESTION_URL) return;
    // The library keeps the last URL, which the next listener must not receive again.
    clearInitialURL();
    listener();
  }
  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  handleUrl(getLinkingURL());
  return () => subscription.remove();
}

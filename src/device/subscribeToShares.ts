import { addEventListener, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';
import type { GameInput } from '../services/GameInputServices';

function isFileUri(text: string): boolean {
  return /^(file|content):\/\//.test(text);
}

/** "Open with" arrives as a file URL; the share sheet leaves a payload and then opens the app. */
export function subscribeToShares(onShare: (input: GameInput) => void): () => void {
  function consumeSharedPayload(): void {
    const [payload] = getSharedPayloads();
    if (payload) {
      clearSharedPayloads();
      // Android gives a file with a text MIME type the share type `text`, so the value decides.
      const { value } = payload;
      onShare(isFileUri(value) ? { kind: 'file', uri: value } : { kind: 'text', text: value });
    }
  }

  function handleUrl(url: string | null): void {
    if (url && isFileUri(url)) {
      onShare({ kind: 'file', uri: url });
    } else {
      consumeSharedPayload();
    }
  }

  handleUrl(getLinkingURL());
  const subscriptions = [
    addEventListener('url', ({ url }) => handleUrl(url)),
    AppState.addEventListener('change', consumeSharedPayload),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

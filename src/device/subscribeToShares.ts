import { File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';
import type { GameInput } from '../services/GameInputServices';

function isFileUri(text: string): boolean {
  return /^(file|content):\/\//.test(text);
}

/** Returns a URI that outlives `clearSharedPayloads`, which on iOS deletes the shared file. */
function retainSharedFile(uri: string): string {
  if (!uri.startsWith('file://')) {
    return uri;
  }
  try {
    const copy = new File(Paths.cache, 'shared-game.pgn');
    new File(uri).copySync(copy, { overwrite: true });
    return copy.uri;
  } catch {
    // The file has expired or the disk is full. Reading `uri` then fails, and Import says so.
    return uri;
  }
}

/** Android gives a file with a text MIME type the share type `text`, so the value decides. */
function convertToGameInput(value: string): GameInput {
  return isFileUri(value)
    ? { kind: 'file', uri: retainSharedFile(value) }
    : { kind: 'text', text: value };
}

/** "Open with" arrives as a file URL; the share sheet leaves a payload and then opens the app. */
export function subscribeToShares(onShare: (input: GameInput) => void): () => void {
  function consumeSharedPayload(): void {
    const [payload] = getSharedPayloads();
    if (payload) {
      const input = convertToGameInput(payload.value);
      clearSharedPayloads();
      onShare(input);
    }
  }

  function handleUrl(url: string | null): void {
    if (url && isFileUri(url)) {
      // Otherwise the next subscription would report this file again.
      clearInitialURL();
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

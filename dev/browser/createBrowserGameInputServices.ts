import { createGameInputServices } from '../../src/device/createGameInputServices';
import type { GameInputServices } from '../../src/services/GameInputServices';

/** The browser's pickers return blob and data URLs, which expo-file-system cannot open. */
async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserGameInputServices(): GameInputServices {
  const services = createGameInputServices();
  return {
    ...services,
    files: {
      ...services.files,
      readBytes,
      getByteCount: async (uri) => (await readBytes(uri)).length,
    },
    openSystemSettings: async () => window.alert('On a phone this opens the system settings.'),
    // Opening the preview with `?share=<text>` stands in for the share sheet.
    subscribeToShares: (onShare) => {
      const text = new URLSearchParams(window.location.search).get('share');
      if (text) {
        onShare({ kind: 'text', text });
      }
      return () => undefined;
    },
  };
}

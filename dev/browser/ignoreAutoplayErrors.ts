/**
 * A browser rejects `play()` before the first click and when playback is interrupted. expo-audio
 * leaves those rejections unhandled, which would open the development error overlay.
 */
export function ignoreAutoplayErrors(): void {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (
        event.reason instanceof DOMException &&
        ['NotAllowedError', 'AbortError'].includes(event.reason.name)
      ) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    { capture: true },
  );
}

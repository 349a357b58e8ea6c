const MEDIA_REJECTIONS = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

/**
 * The browser builds of both media libraries drop the promise of `play()`.
 * Its failure also reaches the Player as an event, so it is not an unhandled one.
 */
export const quietMediaRejections = (): void =>
  window.addEventListener('unhandledrejection', event => {
    const { reason } = event;
    if (
      reason instanceof DOMException &&
      MEDIA_REJECTIONS.includes(reason.name)
    ) {
      event.preventDefault();
    }
  });

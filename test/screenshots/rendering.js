const QUIET_PERIOD_MS = 200;

/** Resolves once no element has mounted for QUIET_PERIOD_MS, and fonts and images have loaded. */
export const waitUntilRendered = page =>
  page.evaluate(async quietPeriodMs => {
    await new Promise(resolve => {
      let timer = setTimeout(resolve, quietPeriodMs);
      new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, quietPeriodMs);
      }).observe(document.body, { childList: true, subtree: true });
    });
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map(image => image.decode()));
  }, QUIET_PERIOD_MS);

/** Runs in the page. Scales each Text and TextInput as it mounts, as a phone does. */
const scaleMountedText = fontScale => {
  // The article frame is sized by its own CSS, and blocks scripts.
  if (window !== window.top) {
    return;
  }
  const scaledElements = new WeakSet();

  // react-native-web drops both props, so they are read from the React tree.
  const getScale = element => {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    const props = {};
    let fiber = element[fiberKey].return;
    while (!(fiber.stateNode instanceof Element)) {
      Object.assign(props, fiber.memoizedProps);
      fiber = fiber.return;
    }
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = props;
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  };

  new MutationObserver(() => {
    const measurements = [...document.querySelectorAll('[dir=auto]')]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = getScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
      scaledElements.add(element);
    }
  }).observe(document, { childList: true, subtree: true });
};

/** Simulates the system's text size setting. Call it before the app opens. */
export const simulateFontScale = async (page, fontScale) => {
  await page.addInitScript(scaleMountedText, fontScale);
  // react-native-web hard-codes the fontScale of Dimensions, and has no setter.
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
};

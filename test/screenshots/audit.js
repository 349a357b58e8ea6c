import AxeBuilder from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const INAPPLICABLE_RULES = [
  // react-native-web renders Modal as an unnamed dialog. A phone reads the sheet's heading.
  'aria-dialog-name',
  // VoiceOver and TalkBack scroll a view that has no keyboard focus.
  'scrollable-region-focusable',
];

const findAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .disableRules(INAPPLICABLE_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
};

/** Runs in the page. */
const findControlDefects = () => {
  const MIN_TARGET_SIZE = 44;
  const HAS_CONTROL_ROLE =
    'a, button, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';

  // react-native-web gives each enabled Pressable a tabindex and a pointer cursor.
  const isControl = element =>
    element.matches(HAS_CONTROL_ROLE) ||
    getComputedStyle(element).cursor === 'pointer';

  return [...document.querySelectorAll(`${HAS_CONTROL_ROLE}, [tabindex="0"]`)]
    .filter(element => element.checkVisibility())
    .filter(element => !element.closest('[aria-hidden=true]'))
    .filter(isControl)
    .flatMap(control => {
      const label = control.ariaLabel ?? control.innerText;
      const { offsetWidth: width, offsetHeight: height } = control;
      return [
        !control.matches(HAS_CONTROL_ROLE) && `"${label}" has no control role`,
        !/[\p{L}\p{N}]/u.test(label) && `No label: ${control.outerHTML}`,
        Math.min(width, height) < MIN_TARGET_SIZE &&
          `"${label}" has a target of ${width}x${height}`,
      ].filter(Boolean);
    });
};

/** Runs in the page. A drawing needs a text equivalent, or must be marked as decorative. */
const findUnlabeledGraphics = () =>
  [...document.querySelectorAll('svg')]
    .filter(
      svg =>
        !svg.closest(
          ':is([role=img], [role=progressbar])[aria-label], [aria-hidden=true]',
        ),
    )
    .map(svg => `No text equivalent: ${svg.outerHTML.slice(0, 200)}`);

/** Runs in the page. Finds unresolved translations, and words too wide for their line. */
const findTextDefects = () => {
  const UNRESOLVED_TEXT = /^[a-z]+(\.[a-z]\w+)+$|\{\{|\b(undefined|NaN)\b/;
  const defects = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (UNRESOLVED_TEXT.test(node.data)) {
      defects.push(`Unresolved text: "${node.data}"`);
    }
    for (const word of node.data.matchAll(/(?<!\S)\p{L}+(?=[.,:?]?(\s|$))/gu)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineTops = [...range.getClientRects()].map(rect => rect.top);
      if (new Set(lineTops).size > 1) {
        defects.push(`"${word[0]}" breaks across lines in "${node.data}"`);
      }
    }
  }
  return defects;
};

/** Runs in the page. Finds text that pushes itself or a sibling out of their parent. */
const findOverflowingText = () => {
  const overflowsParent = element => {
    const { position, marginRight } = getComputedStyle(element);
    const right =
      element.getBoundingClientRect().right + parseFloat(marginRight);
    const parentRight = element.parentElement.getBoundingClientRect().right;
    return position !== 'absolute' && right > parentRight + 1;
  };
  return [...document.querySelectorAll('[dir=auto]')]
    .map(text => text.parentElement)
    .filter(parent => [...parent.children].some(overflowsParent))
    .map(parent => `"${parent.textContent}" overflows its parent`);
};

/** Returns a description of each accessibility or text defect on the current screen. */
export const auditScreen = async page => [
  ...(await findAxeViolations(page)),
  ...(await page.evaluate(findControlDefects)),
  ...(await page.evaluate(findUnlabeledGraphics)),
  ...(await page.evaluate(findTextDefects)),
  ...(await page.evaluate(findOverflowingText)),
];

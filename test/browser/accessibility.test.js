import { uniqBy } from 'lodash-es';
import { auditScreen } from '../screenshots/audit.js';
import { test } from '../screenshots/openScenario.js';
import { SCENARIOS } from '../screenshots/scenarios/index.js';
import { expect } from '../support/browser.js';

// All screens share the loading, error and offline components, so Home's stand for the rest.
const auditedScenarios = SCENARIOS.filter(
  ({ screen, network }) => !network || screen === 'Home',
);

const firstScenarioPerScreen = uniqBy(auditedScenarios, 'screen');

for (const scenario of auditedScenarios) {
  const tag = firstScenarioPerScreen.includes(scenario) ? [] : ['@extended'];

  test(
    `${scenario.name} passes the audit`,
    { tag },
    async ({ page, openScenario }) => {
      await openScenario(scenario);

      expect(await auditScreen(page)).toEqual([]);
    },
  );
}

const HTML_BY_DEFECT = {
  'color-contrast': '<p style="color: #ccc">Calm</p>',
  'has no control role': '<div tabindex="0" style="cursor: pointer">Play</div>',
  'No label': '<button>▶</button>',
  'has a target of 43x44':
    '<button style="width: 43px; height: 44px">Go</button>',
  'No text equivalent': '<svg></svg>',
  'Unresolved text': '<p>home.title</p>',
  'breaks across lines':
    '<p style="width: 20px; overflow-wrap: break-word">Meditation</p>',
  'overflows its parent':
    '<div style="display: flex; width: 20px"><p dir="auto">Meditation</p></div>',
};

test('the audit reports each kind of defect', async ({ page }) => {
  await page.setContent(Object.values(HTML_BY_DEFECT).join(''));

  expect(await auditScreen(page)).toEqual(
    expect.arrayContaining(
      Object.keys(HTML_BY_DEFECT).map(defect =>
        expect.stringContaining(defect),
      ),
    ),
  );
});

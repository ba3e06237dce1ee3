import { createRequire } from 'node:module';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Language } from '@meokjul/domain/accounts';
import { expect, type Page, type Request } from '@playwright/test';
import { createInstance } from 'i18next';
import { isStill, layoutFaults, wordsOnPage } from './measure';

// The app is CommonJS to Node, whose `import` does not find its names.
const require = createRequire(import.meta.url);
const { sideOf } = require('../../../src/i18n/pairs');
const texts = require('../../../src/i18n/texts');

const sizes = {
  small: { width: 320, height: 640, fontSize: '200%' },
  standard: { width: 390, height: 844, fontSize: '100%' },
};
type SizeName = keyof typeof sizes;

const untranslated = new RegExp(
  `\\b(${Object.keys(texts).join('|')})\\.[a-z]\\w+|{{|\\bundefined\\b|\\bNaN\\b`,
  'g',
);

async function axeFaults(page: Page) {
  // Loading axe costs more than running it, so each page does that once.
  const axeSource = (await page.evaluate(() => 'axe' in window))
    ? ';'
    : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .disableRules('region')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

export const newNotebook = () => ({
  seen: new Set<string>(),
  faults: [] as string[],
});

/** Walks the app in either language, since controls are named by their texts' keys. */
export function visitorOf(
  page: Page,
  language: Language,
  notebook = newNotebook(),
  screenshotDirectory?: string,
) {
  const words = createInstance();
  words.init({
    lng: language,
    initAsync: false,
    resources: {
      [language]: { translation: sideOf(texts, language === 'ko' ? 0 : 1) },
    },
  });
  const find = (role, key: string | RegExp, values = {}) =>
    page.getByRole(role, {
      name:
        typeof key === 'string'
          ? new RegExp(
              `^${String(words.t(key as never, values)).replace(/[()?+.]/g, '\\$&')}`,
            )
          : key,
    });

  const underWay = new Set<Request>();
  page.on('request', request => underWay.add(request));
  page.on('requestfinished', request => underWay.delete(request));
  page.on('requestfailed', request => underWay.delete(request));
  const loading = String(words.t('common.loading'));
  const settle = () =>
    expect
      .poll(
        async () => (await page.evaluate(isStill, loading)) && !underWay.size,
        { intervals: [10], timeout: 30_000 },
      )
      .toBe(true);

  /** Presses a control. One in a dialog closes it. */
  async function touch(role, key: string | RegExp, values?: object) {
    await settle();
    const dialogs = page.locator('[aria-modal]');
    const [dialog] = await dialogs.elementHandles();
    const control = find(role, key, values);
    await (dialog ? dialogs.locator(control) : control).first().click();
    await dialog?.waitForElementState('hidden');
  }
  const press = (key: string | RegExp, values?: object) =>
    touch('button', key, values);
  const back = () => press('common.back');

  let sizeName: SizeName = 'standard';
  async function toggleSize() {
    sizeName = sizeName === 'standard' ? 'small' : 'standard';
    const { fontSize, ...viewport } = sizes[sizeName];
    await page.setViewportSize(viewport);
    await page.evaluate(value => {
      document.documentElement.style.fontSize = value;
    }, fontSize);
  }

  async function inspectAtCurrentSize(stop: string) {
    await settle();
    const faults = await page.evaluate(layoutFaults);
    if (sizeName === 'standard') {
      const pageText = await page.evaluate(wordsOnPage);
      faults.push(...(pageText.match(untranslated) ?? []));
      faults.push(...(await axeFaults(page)));
    }
    notebook.faults.push(
      ...faults.map(fault => `${stop} (${sizeName}): ${fault}`),
    );
    if (screenshotDirectory) {
      await page.screenshot({
        path: join(screenshotDirectory, sizeName, `${stop}.jpg`),
      });
    }
  }

  /**
   * Inspects the visible screen at both sizes. `stop` is its route name, then any words for its state.
   * A resize renders the whole app again, so the page is left at the second size.
   */
  async function look(stop: string) {
    await inspectAtCurrentSize(stop);
    await toggleSize();
    await inspectAtCurrentSize(stop);
    notebook.seen.add(stop.split(' ')[0]);
  }

  return {
    page,
    settle,
    find,
    touch,
    press,
    back,
    look,
    type: (key: string, text: string, values?: object) =>
      find('textbox', key, values).first().fill(text),
    /** Opens a tab and inspects it. */
    async tab(stop: string) {
      await touch('tab', `tabs.${stop.split(' ')[0]}`);
      await look(stop);
    },
    /** Presses a button and inspects what it opens. */
    async open(key: string | RegExp, stop: string, values?: object) {
      await press(key, values);
      await look(stop);
    },
    /** The same, and then leaves it again. */
    async peek(key: string | RegExp, stop: string, exit = 'common.back') {
      await press(key);
      await look(stop);
      await press(exit);
    },
    async abandon() {
      await back();
      await press('common.discard.confirm');
    },
  };
}
export type Visitor = ReturnType<typeof visitorOf>;

import { expect, test as baseTest } from '@playwright/test';

import type { Language } from '../../src/i18n/language';
import { DevServer } from './DevServer';
import { Phone } from './Phone';

const FIRST_SERVER_PORT = 8100;
// Sheets and toasts animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 700;

interface TestFixtures {
  phone: Phone;
  /** A second installation with storage of its own. */
  otherPhone: Phone;
  captureScreenshot: (name: string) => Promise<void>;
  acceptanceData: void;
}

export const test = baseTest.extend<TestFixtures, { server: DevServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provide, { parallelIndex }) => {
      const server = new DevServer(FIRST_SERVER_PORT + parallelIndex);
      await server.waitUntilReady();
      await provide(server);
      await server.stopProcess();
    },
    { scope: 'worker' },
  ],

  acceptanceData: [
    async ({ server }, provide) => {
      await server.loadFixture('acceptance');
      await provide();
    },
    { auto: true },
  ],

  phone: async ({ page, server, locale }, provide) => {
    await provide(new Phone(page, server, locale as Language));
    expect(await page.pageErrors()).toEqual([]);
  },

  otherPhone: async ({ browser, server }, provide) => {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage(), server));
    await context.close();
  },

  captureScreenshot: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${project.name.replace('-', '/')}/${name}.png` });
    });
  },
});

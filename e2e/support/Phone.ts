import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/language';
import { DevServer } from './DevServer';

const GRAND_BAZAAR = { latitude: 41.0092, longitude: 28.9712 };

/** One installation of the app, in the browser preview. */
export class Phone {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly server: DevServer,
    private readonly language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  /** Opens the app as a guest who has passed the first-launch screens. */
  async openApp(path = '/') {
    const onboarding = {
      birthDate: '"1990-05-17"',
      hasSeenWelcome: 'true',
      _persist: '{"version":1}',
    };
    await this.seedStorage('state.onboarding', JSON.stringify(onboarding));
    await this.openFreshInstall(path);
  }

  async openFreshInstall(path = '/') {
    await this.seedStorage('dev.apiUrl', this.server.url);
    await this.page.goto(path);
  }

  /** Sets a localStorage entry before the app starts, unless the app has written its own. */
  async seedStorage(key: string, value: string) {
    await this.page.addInitScript(
      (entry) => localStorage.setItem(entry.key, localStorage.getItem(entry.key) ?? entry.value),
      { key, value },
    );
  }

  async allowLocation() {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation(GRAND_BAZAAR);
  }

  async denyLocation() {
    // Chromium denies every permission that is not in the granted list.
    await this.page.context().grantPermissions([]);
  }

  /** Makes the API unreachable, while the app itself can still be loaded. */
  async blockServer() {
    await this.page.route(`${this.server.url}/**`, (route) => route.abort());
    await this.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  }

  async waitUntilPersisted(sliceName: string, text: string) {
    await this.page.waitForFunction(
      (entry) => localStorage.getItem(`state.${entry.sliceName}`)?.includes(entry.text),
      { sliceName, text },
    );
  }

  /** Screens beneath the current one stay in the DOM, so only visible elements count. */
  getControl(role: Parameters<Page['getByRole']>[0], name?: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressButton(name: string | RegExp) {
    await this.getControl('button', name).last().click();
  }

  async selectOption(name: string | RegExp) {
    await this.getControl('radio', name).last().click();
  }

  async openTab(name: string) {
    await this.getControl('tab', name).click();
  }

  async fillField(name: string | RegExp, text: string) {
    await this.getControl('textbox', name).last().fill(text);
  }

  /** Drags right from the centre of the chart and keeps the pointer down. */
  async showCrosshair() {
    // The canvas exists a moment before the chart is laid out and accepts a gesture.
    await expect(async () => {
      const { x, y, width, height } = (await this.page.locator('canvas').boundingBox())!;
      await this.page.mouse.up();
      await this.page.mouse.move(x + width / 2, y + height / 2);
      await this.page.mouse.down();
      await this.page.mouse.move(x + width * 0.65, y + height / 2, { steps: 10 });
      await this.getText(/^[\d.,]+ · \d\d:\d\d$/).waitFor({ timeout: 2000 });
    }).toPass();
  }

  /** Completes the email and code screens, reading the code from the fake mailbox. */
  async enterEmailCode(email: string) {
    await this.fillField(this.t('signIn.email'), email);
    await this.pressButton(this.t('signIn.sendCode'));
    await this.getControl('textbox', this.t('signIn.code')).waitFor();
    await this.fillField(this.t('signIn.code'), await this.server.getLatestEmailCode());
  }

  /** Opens the app and signs in from the More tab, where it ends. */
  async signIn(email: string) {
    await this.openApp('/more');
    await this.pressButton(`${this.t('account.title')}, ${this.t('account.guest')}`);
    await this.server.setUserLanguage(email, this.language);
    await this.enterEmailCode(email);
    await this.getControl('button', `${this.t('account.title')}, ${email}`).waitFor();
  }

  /** Starts on the Alarms tab. The alarm is on the sell price and above `target`. */
  async createAlarm(instrumentName: string | RegExp, target: string) {
    await this.pressButton(this.t('alarms.new'));
    await this.chooseInstrument(instrumentName);
    await this.fillField(this.t('alarms.target'), target);
    await this.pressButton(this.t('common.save'));
    await expect(this.getControl('dialog')).toBeHidden();
  }

  async uploadPhotos(...paths: string[]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.t('showcase.add'));
    await (await fileChooser).setFiles(paths);
  }

  /** Starts on the Finder. The basket is 10 quarter coins and 30 g of bracelets. */
  async fillWeddingBasket() {
    await this.chooseInstrument(/^(Quarter Gold|Çeyrek Altın)/);
    await this.fillField(this.t('finder.amountLabel.piece'), '10');
    await this.pressButton(this.t('basket.addItem'));
    await this.selectOption(/Bracelet|Bilezik/);
    await this.fillField(this.t('finder.amountLabel.gram'), '30');
  }

  async chooseInstrument(name: string | RegExp) {
    await this.pressButton(new RegExp(`${this.t('market.changeInstrument', { name: '' })}$`));
    await this.selectOption(name);
    await expect(this.getControl('dialog', this.t('market.chooseInstrument'))).toBeHidden();
  }
}

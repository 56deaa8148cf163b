import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD, type Client } from '../../demo/client';

type Name = string | RegExp;

/** The app in one browser, driven as a user would: by what is on the screen in front. */
export class Phone {
  /** How many times `tap` and `tab` were used. */
  taps = 0;

  constructor(
    readonly page: Page,
    readonly address: string,
  ) {}

  /** Covered screens stay in the page, hidden from assistive technology. */
  private inFront(locator: Locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  text(text: Name) {
    return this.inFront(this.page.getByText(text, { exact: true }));
  }

  /** Where several share a name this is the last, which is the one in an open sheet. */
  button(name: Name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  field(label: Name) {
    return this.inFront(this.page.getByLabel(label, { exact: true })).last();
  }

  async tap(name: Name) {
    this.taps += 1;
    await this.button(name).click();
  }

  async tab(name: string) {
    this.taps += 1;
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async sees(...texts: Name[]) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async doesNotSee(text: Name) {
    await expect(this.text(text)).toHaveCount(0);
  }

  /** Loads a screen by its link, such as `leads`. */
  async open(path = 'today') {
    await this.page.goto(`${this.address}/app/${path}`);
  }

  async reload() {
    // After going back, the address bar follows the screen a moment later.
    await this.page.waitForTimeout(500);
    await this.page.reload();
  }

  /** Reloads as soon as the address bar shows `path`, which leaves a late write no time to finish. */
  async reloadAt(path: string) {
    await this.page.waitForURL(`${this.address}/app/${path}`);
    await this.page.reload();
  }

  async signIn({ session }: Client) {
    await this.page.goto(this.address);
    await this.fill({ 'E-mail': session.user.email, Password: PASSWORD });
    await this.button('Sign in').click();
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible({ timeout: 60_000 });
  }

  /** Blocks the API and leaves the app's own files, so that a page can still be reloaded. */
  async goOffline() {
    await this.page
      .context()
      .route('**/*', (route) => (route.request().resourceType() === 'xhr' ? route.abort() : route.fallback()));
  }

  async goOnline() {
    await this.page.context().unroute('**/*');
    await this.sync();
  }

  /** Syncs as the app does on regaining a network, and waits until nothing is waiting. */
  async sync() {
    // A pull that is already under way may have been answered before the caller's last change.
    const pulled = this.page.waitForRequest(/\/sync\b/).then((request) => request.response());
    await this.page.evaluate("window.dispatchEvent(new Event('online'))");
    await pulled;
    await this.doesNotSee(/^\d+ waiting$/);
  }

  /** Saves a picture under `screenshots/`, to be looked at. */
  async shot(name: string) {
    await this.page.screenshot({ path: `screenshots/${name}.png` });
  }
}

import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {
  expect,
  test,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import {
  DEMO_POSITIONS,
  DEVICE_STATE_KEY,
  type DeviceState,
} from '../../dev/deviceState';
import type { DemoCity, TestUser } from './ApiDriver';

export const SCREEN_SIZE = { width: 390, height: 844 };

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SCREENSHOT_VARIANTS = [
  { suffix: '', screenSize: SCREEN_SIZE, fontScale: 1 },
  { suffix: '.small', screenSize: { width: 320, height: 568 }, fontScale: 1 },
  { suffix: '.large-text', screenSize: SCREEN_SIZE, fontScale: 2 },
];
const LAYOUT_IDLE_MS = 250;
const LAYOUT_TIMEOUT_MS = 2000;

interface LaunchOptions extends Partial<DeviceState> {
  /** Omit for a guest. */
  user?: TestUser;
}

interface OpenOptions extends LaunchOptions {
  /** The city whose center is the phone's position. The default is Austin. */
  city?: DemoCity;
}

/** Drives the preview through its user interface. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Starts a fresh install, which shows onboarding. */
  async launchApp({ user, ...device }: LaunchOptions = {}): Promise<void> {
    // localStorage is reachable only from a page of the same origin.
    await this.page.goto('/blank.html');
    await this.page.evaluate(() => localStorage.clear());
    await this.setDevice({ sessionToken: user?.token ?? null, ...device });
    await this.page.goto('/');
  }

  /** Starts a fresh install and grants location, which shows Near me. */
  async openApp({ city = 'Austin', ...options }: OpenOptions = {}) {
    await this.launchApp({ position: DEMO_POSITIONS[city], ...options });
    await this.page.getByRole('button', { name: 'Continue' }).click();
    await expect(this.getTab('Near me')).toBeVisible();
  }

  /** Force-quits and reopens the app. `linkPath` is a deep link, such as /lists/1. */
  async restartApp(linkPath = '/'): Promise<void> {
    await this.page.goto(linkPath);
  }

  getTab(name: 'Near me' | 'Foodlists' | 'Search' | 'Profile'): Locator {
    return this.page.getByRole('tab', { name });
  }

  /** Changes the simulated phone. The change takes effect at once and survives a restart. */
  async setDevice(changes: Partial<DeviceState>): Promise<void> {
    const json = JSON.stringify({ ...(await this.getDevice()), ...changes });
    await this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: DEVICE_STATE_KEY, value: json },
    );
  }

  async getDevice(): Promise<Partial<DeviceState>> {
    const json = await this.page.evaluate(
      key => localStorage.getItem(key),
      DEVICE_STATE_KEY,
    );
    return JSON.parse(json ?? '{}') as Partial<DeviceState>;
  }

  goOffline(): Promise<void> {
    return this.setDevice({ network: 'offline' });
  }

  goOnline(): Promise<void> {
    return this.setDevice({ network: 'online' });
  }

  async getLastOpenedUrl(): Promise<string | null> {
    return (await this.getDevice()).lastOpenedUrl ?? null;
  }

  /** Taps `button`, which opens the camera or the library, and picks `file`. */
  async pickPhoto(
    button: Locator,
    file: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Fails the test, without stopping it, on any serious or critical axe violation. */
  async expectAccessible(screenName = 'the screen'): Promise<void> {
    await this.waitForStableLayout();
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const problems = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
      );
    expect.soft(problems, `axe violations on ${screenName}`).toEqual([]);
  }

  /** Writes each variant to screenshots/<spec name>/, and runs the axe scan in dark and in light. */
  async takeScreenshot(name: string): Promise<void> {
    await this.page.mouse.move(0, 0);
    for (const { suffix, screenSize, fontScale } of SCREENSHOT_VARIANTS) {
      await this.page.setViewportSize(screenSize);
      await this.setDevice({ fontScale });
      await this.waitForStableLayout();
      await this.saveScreenshot(`${name}${suffix}`);
    }
    await this.setDevice({ fontScale: 1 });

    await this.page.emulateMedia({ colorScheme: 'dark' });
    await this.expectAccessible(`${name} in dark`);
    await this.saveScreenshot(`${name}.dark`);
    await this.page.emulateMedia({ colorScheme: 'light' });
    await this.expectAccessible(name);
  }

  private async saveScreenshot(name: string): Promise<void> {
    const area = path.basename(test.info().file, '.spec.ts');
    await this.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, area, `${name}.png`),
    });
  }

  /** Waits for the DOM to stop changing. The timeout covers endless animations. */
  private waitForStableLayout(): Promise<void> {
    return this.page.evaluate(
      ({ idleMs, timeoutMs }) =>
        new Promise<void>(resolve => {
          let idleTimer = setTimeout(resolve, idleMs);
          const observer = new MutationObserver(() => {
            clearTimeout(idleTimer);
            idleTimer = setTimeout(resolve, idleMs);
          });
          observer.observe(document.body, {
            subtree: true,
            childList: true,
            attributes: true,
          });
          setTimeout(() => observer.disconnect(), timeoutMs);
        }),
      { idleMs: LAYOUT_IDLE_MS, timeoutMs: LAYOUT_TIMEOUT_MS },
    );
  }
}

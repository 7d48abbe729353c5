import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { logIn } from '@trades/domain/accounts/api';
import { chromium } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { findChromium } from './chromium';
import { PASSWORD } from './server-builders';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESK = { viewport: { width: 1440, height: 900 } };

function keepAccount(account) {
  if (location.protocol === 'http:' && !localStorage.getItem('account')) localStorage.setItem('account', account);
}

/**
 * One person's browser, with a profile on disk that outlives `close`. It is cleared away when the
 * test ends, and an uncaught error in a page fails the test.
 */
export async function openBrowser(server, options = DESK) {
  const profile = mkdtempSync(join(tmpdir(), 'trades-browser-'));
  const errors = [];
  let account;

  const browser = {
    async launch(more = {}) {
      const defaults = { executablePath: findChromium(), baseURL: server.url, locale: 'en-GB' };
      // Without a graphics card, emulating one costs more than drawing in software.
      const args = ['--disable-gpu', ...(options.args ?? [])];
      browser.context = await chromium.launchPersistentContext(profile, { ...defaults, ...options, ...more, args });
      browser.context.on('weberror', (error) => errors.push(error.error()));
      // Chromium writes localStorage seconds later, and under load it can exit first. A person's visit is longer.
      if (account) await browser.context.addInitScript(keepAccount, account);
      [browser.page] = browser.context.pages();
      return browser.page;
    },

    async close() {
      account = await browser.page.evaluate(() => localStorage.getItem('account'));
      await browser.context.close();
    },

    /** Ends this browser's own process at once, as a flat battery would. */
    async kill() {
      const session = await browser.context.browser().newBrowserCDPSession();
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      const closed = browser.context.waitForEvent('close');
      process.kill(processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
      await closed;
    },

    /** Waits until the app could start without a network, then takes the network away. */
    async goOffline() {
      await browser.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
      await browser.context.setOffline(true);
    },

    goOnline: () => browser.context.setOffline(false),
  };

  await browser.launch();
  onTestFinished(async ({ task }) => {
    const path = `test-results/${task.name.replace(/\W+/g, '-').slice(0, 60)}-${profile.slice(-6)}.png`;
    if (task.result?.state === 'fail') await browser.page.screenshot({ path, timeout: 5000 }).catch(() => {});
    await browser.context.close();
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
    expect(errors).toEqual([]);
  });
  return browser;
}

/** Also needed after `kill`, since Chromium writes a new cookie to disk only after half a minute. */
export async function signIn(server, browser, person) {
  const { context, page } = browser;
  const answer = await context.request.post(logIn.path, {
    data: { email: person.email, password: PASSWORD, cookie: true },
  });
  const stored = JSON.stringify({ ...(await answer.json()).account, server: server.url });
  await page.goto('/health');
  await page.evaluate((account) => localStorage.setItem('account', account), stored);
}

/** A browser in which `person` is already signed in, on `path`, with the first sync done. */
export async function openApp(server, person, options = DESK, path = '/') {
  const browser = await openBrowser(server, options);
  await signIn(server, browser, person);
  await browser.page.goto(path);
  await allSent(browser.page);
  return browser;
}

/** Waits until the sync chip says that the outbox is empty. */
export const allSent = (page) => page.getByRole('link', { name: /All sent|Alles gesendet/ }).waitFor();

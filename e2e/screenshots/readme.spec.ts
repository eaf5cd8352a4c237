import { expect } from '@playwright/test';
import { DateTime } from 'luxon';

import { buildPrivateLink } from '@/utils/eventLinks';

import type { ApiClient } from '../../dev/ApiClient';
import { DEMO_EVENTS } from '../../dev/demo/demoEvents';
import { test } from '../app/support/fixtures';
import { FIXED_TIME } from '../support/config';

async function createDemoLink(api: ApiClient, name: keyof typeof DEMO_EVENTS) {
  const { slug, tokens } = await DEMO_EVENTS[name](api, DateTime.fromISO(FIXED_TIME));
  return buildPrivateLink(`/e/${slug}`, tokens);
}

test.beforeEach(async ({ phone: { page } }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 24 } });
});

test('captures Home', async ({ api, phone }) => {
  await phone.acceptPrivateLink(await createDemoLink(api, 'Open, as its organiser'));
  await phone.acceptPrivateLink(await createDemoLink(api, 'Confirmed, as its organiser'));
  await phone.pressButton('Back');
  await expect(phone.getButton('Confirm date')).toBeVisible();
  await expect(phone.page).toHaveScreenshot('home.png');
});

test('captures Respond', async ({ api, phone }) => {
  await phone.acceptPrivateLink(await createDemoLink(api, 'Open, as its organiser'));
  await phone.pressButton('Edit my answers');
  await expect(phone.getButton('Submit')).toBeVisible();
  await expect(phone.page).toHaveScreenshot('respond.png');
});

test('captures Results', async ({ api, phone }) => {
  await phone.acceptPrivateLink(await createDemoLink(api, 'Open, as its organiser'));
  await phone.pressButton(/^Results/);
  await expect(phone.getButton('Noor')).toBeVisible();
  await expect(phone.page).toHaveScreenshot('results.png');
});

test('captures a confirmed Event', async ({ api, phone }) => {
  await phone.acceptPrivateLink(await createDemoLink(api, 'Confirmed, as its organiser'));
  await expect(phone.page).toHaveScreenshot('confirmed.png');
});

test('captures Menu in the dark theme', async ({ api, phone }) => {
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.acceptPrivateLink(await createDemoLink(api, 'Open, as its organiser'));
  await phone.pressButton(/^Menu/);
  await expect(phone.getHeading('Dietary needs')).toBeVisible();
  await expect(phone.page).toHaveScreenshot('menu.png');
});

import type { BrowserContext } from '@playwright/test';

/** Makes the browser the owner of the response that `token` edits. */
export async function addTokenCookie(context: BrowserContext, shareUrl: string, token: string) {
  const { hostname, pathname } = new URL(shareUrl);
  await context.addCookies([
    { name: 'edit_token', value: token, domain: hostname, path: pathname },
  ]);
}

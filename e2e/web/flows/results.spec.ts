import { expect, NEEDS_SCRIPT, test } from '../support/fixtures';

test('shows a viewer the scores and the recommended date', async ({ api, event, eventPage }) => {
  await api.createResponse(event, { answers: { '2027-06-10': 'no', '2027-06-11': 'yes' } });
  await api.createResponse(event, { answers: { '2027-06-10': 'yes', '2027-06-11': 'maybe' } });

  await eventPage.openEvent(event);

  await expect(eventPage.getCells('Score')).toHaveText(['2', '3', '0']);
  await expect(eventPage.results).toContainText('Best date so far · 1 yes, 1 maybe Friday 11 June');
});

test('choosing a date lists who said what', async ({ api, event, eventPage, page }) => {
  await api.createResponse(event, { name: 'Ana', answers: { '2027-06-11': 'maybe' } });
  await api.createResponse(event, { name: 'Leo', answers: { '2027-06-10': 'yes' } });
  await eventPage.openEvent(event);

  await eventPage.grid.getByRole('link', { name: 'Fri 11 Jun' }).click();

  await expect(page.getByRole('list', { name: 'Maybe · 1' })).toContainText('Ana');
  await expect(page.getByRole('list', { name: 'Unanswered · 1' })).toContainText('Leo');
});

test('keeps names, dates and scores in view while a large grid scrolls', async ({
  api,
  eventPage,
  javaScriptEnabled,
  page,
}) => {
  const event = await api.createEvent({ startDate: '2027-07-01', endDate: '2027-07-31' });
  await api.createResponses(event, 40);
  await eventPage.openEvent(event);
  await eventPage.results.scrollIntoViewIfNeeded();
  if (!javaScriptEnabled) {
    await page.getByRole('link', { name: 'Show everyone’s answers' }).click();
  }

  await eventPage.getCells('Guest 25').last().scrollIntoViewIfNeeded();
  await page.getByRole('group', { name: 'Answers by date' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('rowheader', { name: 'Guest 25' })).toBeInViewport();
  await expect(page.getByRole('columnheader', { name: 'Sat 31 Jul' })).toBeInViewport();
  await expect(eventPage.getCells('Score').last()).toBeInViewport();
});

for (const [gridKind, responseCount] of [
  ['an inline', 1],
  ['a deferred', 7],
] as const) {
  test(
    `${gridKind} grid opens at the confirmed date`,
    NEEDS_SCRIPT,
    async ({ api, eventPage, page }) => {
      const event = await api.createEvent({ startDate: '2027-07-01', endDate: '2027-07-31' });
      await api.createResponses(event, responseCount);
      await api.confirmEvent(event, '2027-07-24');
      await eventPage.openEvent(event);

      await eventPage.results.scrollIntoViewIfNeeded();

      await expect(page.getByRole('columnheader', { name: 'Sat 24 Jul' })).toBeInViewport();
    },
  );
}

test('shows markup and template syntax as typed', async ({ api, eventPage, page }) => {
  const event = await api.createEvent({ title: '<img src=x onerror=alert(1)>' });
  await api.createResponse(event, { name: '{{7*7}}' });

  await eventPage.openEvent(event);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(event.title);
  await expect(page.locator('[property="og:title"]')).toHaveAttribute('content', event.title);
  await expect(eventPage.getCells('{{7*7}}')).toHaveCount(3);
});

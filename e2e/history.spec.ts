import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';

for (const scrollTop of [500, 2000, 9000]) {
  test(`History keeps a scroll position of ${scrollTop} after Back`, async ({ page }) => {
    await openApp(page, { path: '/history?sample-history=200' });
    const list = page.getByTestId('history-list');
    await list.hover();
    await page.mouse.wheel(0, scrollTop);
    await page.waitForTimeout(1000);
    const rowText = await page.evaluate(
      () =>
        [
          ...document.querySelectorAll<HTMLElement>('[data-testid=history-list] [role=button]'),
        ].find(
          (row) => row.ariaHidden === null && Math.abs(row.getBoundingClientRect().y - 300) < 80,
        )!.textContent,
    );
    const row = list.getByRole('button').filter({ hasText: rowText });
    const getRowTop = async () => (await row.boundingBox())?.y;
    const rowTop = (await getRowTop())!;

    await row.click();
    await page.waitForTimeout(1000);
    await getButton(page, 'Back').click();

    // A precision of -1 allows under 5 points, for the rounding of row heights.
    await expect.poll(getRowTop).toBeCloseTo(rowTop, -1);
  });
}

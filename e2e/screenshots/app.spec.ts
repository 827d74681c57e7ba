import { expect } from '@playwright/test';

import { test } from '../support/appFixture';

test('legal texts', async ({ app }) => {
  await app.launch();
  await app.pressButton(app.t('common.settings'));

  for (const documentName of ['privacy', 'terms', 'sources'] as const) {
    const title = app.t(`legal.${documentName}.title`);
    await app.pressButton(title);
    await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
    await app.captureScreenshot(`legal-${documentName}`);
    await app.pressButton(app.t('common.back'));
  }
});

test('unexpected error', async ({ app }) => {
  await app.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key): string | null {
      if (key === 'settings') {
        throw new Error('Injected read failure');
      }
      return getItem.call(this, key);
    };
  });
  await app.launch();

  await expect(app.getText(app.t('common.unexpectedError.title'))).toBeVisible();
  await app.page.addStyleTag({
    content: '#error-toast, #error-overlay { display: none !important; }',
  });
  await app.captureScreenshot('unexpected-error');
});

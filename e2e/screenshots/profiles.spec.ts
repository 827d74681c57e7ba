import type { Profile } from '@/domain/profile/profile';

import { type AppDriver, test } from '../support/appFixture';

const FAMILY: Partial<Profile>[] = [
  {
    name: 'はると',
    weightKg: 14.5,
    birthMonth: '2023-11',
    avoidAllergenIds: ['milk', 'shrimp'],
    avoidAdditiveIds: ['red_102', 'sodium_nitrite'],
    avoidWords: ['たらこ'],
  },
  { name: 'ゆい', weightKg: 8.2, avoidAllergenIds: ['wheat', 'walnut'] },
  { isSelf: true, avoidAdditiveIds: ['aspartame'] },
];

const LARGE_FAMILY: Partial<Profile>[] = [
  {
    name: 'じゅげむじゅげむごこうのすりきれかいじゃりすいぎょのすいぎょ',
    weightKg: 123.4,
    avoidAllergenIds: ['egg', 'cashew', 'macadamia', 'matsutake', 'removed_allergen'],
    avoidAdditiveIds: ['red_102', 'modified_starch', 'phosphates', 'removed_additive'],
    avoidPurposes: ['colour', 'antioxidant'],
    avoidWords: ['ヘーゼルナッツ', '{{name}}', '.*'],
  },
  { name: 'Maximiliana-Alexandrina Sophie', weightKg: 21 },
  ...['そうた', 'ひまり', 'りく', 'おばあちゃん', 'パパ'].map((name) => ({ name })),
];

async function openEditor({ page }: AppDriver, name: string): Promise<void> {
  await page.getByRole('button', { name }).tap();
}

test('profiles and the editor', async ({ app }) => {
  const { page, t } = app;
  await app.launch({ profiles: FAMILY });
  await app.openTab('Profiles');
  await app.captureScreenshot('profiles');

  await openEditor(app, 'はると');
  await app.captureScreenshot('profile-editor');

  await page.getByRole('button', { name: t('profiles.birthMonth.label') }).tap();
  await app.captureScreenshot('profile-birth-month');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('profiles.additives.pickByPurpose'));
  await page.getByRole('dialog').getByRole('checkbox').first().tap();
  await app.getText(t('profiles.additives.purposeHint')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('profile-purposes');
  await app.pressButton(t('common.done'));

  await app.pressButton(t('profiles.additives.pickFromDictionary'));
  await page.getByRole('radio').nth(2).tap();
  await page.getByRole('searchbox').fill('赤色');
  await app.captureScreenshot('profile-additive-picker');
  await page.getByRole('searchbox').fill('たらこ');
  await app.captureScreenshot('profile-additive-picker-no-results');
  await app.pressButton(t('common.done'));

  const deleteButton = app.getButton(t('profiles.deletion.button', { name: 'はると' }));
  await deleteButton.scrollIntoViewIfNeeded();
  await app.captureScreenshot('profile-editor-bottom');
  await deleteButton.tap();
  await app.captureScreenshot('profile-delete');
  await app.pressButton(t('common.cancel'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await page.getByLabel(t('profiles.fields.weight')).fill('245');
  await app.pressButton(t('common.save'));
  await app.getText(t('profiles.fields.weight')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('profile-editor-invalid');
  await app.pressButton(t('common.close'));
  await app.captureScreenshot('profile-discard');
  await app.pressButton(t('common.discard.cancel'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await page.evaluate(() => {
    Storage.prototype.setItem = (): never => {
      throw new Error('Injected write failure');
    };
  });
  await page.getByLabel(t('profiles.fields.weight')).fill('15');
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('profile-save-failed');
});

test('no family yet, and an unreadable profile', async ({ app }) => {
  await app.launch();
  await app.openTab('Profiles');
  await app.captureScreenshot('profiles-only-me');
  await app.pressButton(app.t('common.addProfile'));
  await app.captureScreenshot('profile-editor-new');

  await app.page.evaluate(() => localStorage.setItem('profile:corrupt', '{'));
  await app.page.reload();
  await app.openTab('Profiles');
  await app.captureScreenshot('profiles-unreadable');
});

test('eight profiles with long names', async ({ app }) => {
  await app.launch({ profiles: LARGE_FAMILY });
  await app.openTab('Profiles');
  await app.captureScreenshot('profiles-eight');
  await app.getText(app.t('profiles.storedOnDevice')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('profiles-eight-bottom');

  await openEditor(app, 'じゅげむ');
  const deleteButton = app.getButton(/じゅげむ/);
  await deleteButton.scrollIntoViewIfNeeded();
  await app.captureScreenshot('profile-editor-long');
  await deleteButton.tap();
  await app.captureScreenshot('profile-delete-long');
});

import { expect } from '@playwright/test';

import { type AppDriver, test } from '../support/appFixture';
import { getTextField, pickSample, pressShutter } from '../support/scanActions';

const BISCUIT_LIST =
  '小麦粉(国内製造)、砂糖、ショートニング、全粉乳、カスタード、いちご粉末、ゼラチン、食塩/乳化剤(大豆由来)、香料、着色料(赤102、クチナシ)、甘味料(ステビア)';

const LISTS_BY_SAMPLE = {
  'strawberry-biscuit.jpg': BISCUIT_LIST,
  'vegetable-cracker.jpg':
    'うるち米(国産)、にんじん、かぼちゃ、大豆油、すりごま、はちみつ、食塩/調味料(アミノ酸)、酸化防止剤(ビタミンE)',
  'grape-jelly.jpg':
    '砂糖(国内製造)、ぶどう果汁、りんご果汁、ゼラチン/ゲル化剤(増粘多糖類)、酸味料、香料、着色料(クチナシ)、甘味料(スクラロース)',
  'mini-sausage.jpg':
    '豚肉(国産)、鶏肉、水あめ、食塩、香辛料/調味料(アミノ酸等)、リン酸塩(Na)、保存料(ソルビン酸)、発色剤(亜硝酸Na)、コチニール色素、(一部に乳成分・大豆・鶏肉・豚肉を含む)',
  'bottle-first-half.jpg':
    '食用植物油脂(国内製造)、しょうゆ、砂糖、すりごま、食塩/調味料(アミノ酸等)、',
  'bottle-second-half.jpg':
    '増粘剤(キサンタンガム)、香料、甘味料(ステビア)、(一部に小麦・乳成分・ごま・大豆・りんごを含む)',
};

async function readReviewText(app: AppDriver): Promise<string> {
  return (await getTextField(app).inputValue()).replace(/\s/g, '');
}

for (const [fileName, list] of Object.entries(LISTS_BY_SAMPLE)) {
  test(`reads every character of the list in ${fileName}`, async ({ app }) => {
    await app.launch();
    await pickSample(app, fileName);
    await expect.poll(() => readReviewText(app)).toContain(list);
  });
}

test('reads every character of the list in the camera frame', async ({ app }) => {
  await app.launch();
  await pressShutter(app);
  await expect.poll(() => readReviewText(app)).toContain(BISCUIT_LIST);
});

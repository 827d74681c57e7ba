import { createI18n } from '../createI18n';
import { en } from '../en';
import { ja } from '../ja';

function flattenResource(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

const japaneseTexts = new Map(flattenResource(ja));
const englishTexts = new Map(flattenResource(en));

it('has the same keys in both languages', () => {
  expect([...englishTexts.keys()].sort()).toEqual([...japaneseTexts.keys()].sort());
});

it('gives each Japanese plural a singular, which Hermes looks up for a count of 1', () => {
  const keysWithoutSingular = [...japaneseTexts.keys()].filter(
    (key) => key.endsWith('_other') && !japaneseTexts.has(key.replace(/_other$/, '_one')),
  );

  expect(keysWithoutSingular).toEqual([]);
});

it('has no wording that gives a verdict on a product', () => {
  const verdicts = [...japaneseTexts.values()].filter((text) =>
    /(?<!食品)安全|安心|危険|問題なし|無添加|含まれていません/.test(text),
  );

  expect(verdicts).toEqual([]);
});

it.each(['{{name}}', '$t(common.me)', '$&', '<b>&'])(
  'inserts the name %s as plain text',
  (name) => {
    expect(createI18n('en').t('common.avoidedItem', { name })).toBe(`${name}, on the avoid list`);
  },
);

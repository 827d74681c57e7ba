import { buildEntry, type EntryRecord } from '../buildEntry';

const RECALLED_USE = { evidence: { name: 'primary', use: 'recalled' } };

function buildSweetener(overrides: Partial<EntryRecord> = {}) {
  return buildEntry(
    {
      id: 'sample',
      names: ['サンプル'],
      kanaAliases: ['さんぷる'],
      englishName: 'Sample',
      use: 'sweetener',
      evidence: { name: 'primary', use: 'primary' },
      ...overrides,
    },
    'designated',
  );
}

describe('buildEntry', () => {
  it('builds the explanation from the use and the legal list', () => {
    expect(buildSweetener().explanation).toEqual({
      ja: '食品に甘みをつけるために使われます。国が食品衛生法にもとづいて使用を認めた「指定添加物」です。',
      en: 'Used to make food sweet. It is a designated additive, permitted under Japan’s Food Sanitation Act.',
    });
  });

  it('names the other uses after the main one', () => {
    expect(buildSweetener({ otherUses: ['colour', 'nutrient'] }).explanation.ja).toContain(
      '使われます。着色料、栄養強化剤としても使われます。',
    );
  });

  it('replaces the text of the use with the entry’s own description', () => {
    const entry = buildSweetener({ description: { ja: '甘い粉です。', en: 'A sweet powder.' } });
    expect(entry.explanation.ja).toBe(
      '甘い粉です。国が食品衛生法にもとづいて使用を認めた「指定添加物」です。',
    );
  });

  it('takes the display group from a recalled use', () => {
    expect(buildSweetener(RECALLED_USE).purpose).toBe('sweetener');
  });

  it('exposes no name, sentence or link for a recalled use', () => {
    expect(buildSweetener(RECALLED_USE)).toMatchObject({
      use: null,
      explanation: { ja: '国が食品衛生法にもとづいて使用を認めた「指定添加物」です。' },
      sources: [{ url: 'https://laws.e-gov.go.jp/law/323M40000100023' }],
    });
  });

  it('throws for an unknown evidence grade', () => {
    expect(() => buildSweetener({ evidence: { name: 'primary', use: 'guessed' } })).toThrow(
      'value=guessed is not one of: primary, secondary, derived, recalled',
    );
  });
});

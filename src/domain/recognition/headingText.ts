import fieldHeadings from '@/domain/label/data/fieldHeadings.json';

const HEADING_NAMES = [
  ...['名称', '品名', '商品名', '種類別', '種類別名称', '原材料名', '原材料', '添加物'],
  ...['アレルギー物質', 'アレルゲン', 'エネルギー', '熱量', 'たんぱく質', '脂質'],
  ...fieldHeadings.otherHeadings,
];

/** Any one character of 原材料名 may be misread. */
const INGREDIENTS_HEADING_SHAPES = [
  '.材料名',
  '原.料名',
  '原材.名',
  '原材料名',
  '材料名',
  '原材料',
];

/** Matches any of `names` at the start of a line, letter-spaced or not, with its punctuation. */
function createHeadingPattern(names: string[]): RegExp {
  const alternatives = [...names]
    .sort((first, second) => second.length - first.length)
    .map((name) => [...name].join('\\s*'));
  // A particle makes the name part of a sentence: 原材料の一部に.
  return new RegExp(`^[\\s●■【[]*(?:${alternatives.join('|')})(?![のはをに])[\\s:：】\\]]*`);
}

const HEADING_PATTERN = createHeadingPattern([...HEADING_NAMES, ...INGREDIENTS_HEADING_SHAPES]);
const INGREDIENTS_HEADING_PATTERN = createHeadingPattern(INGREDIENTS_HEADING_SHAPES);

/** Returns the heading that starts `text`, or an empty string. */
export function getHeadingPrefix(text: string): string {
  return HEADING_PATTERN.exec(text)?.[0] ?? '';
}

export function isHeading(text: string): boolean {
  return getHeadingPrefix(text) === text;
}

export function isIngredientsHeading(text: string): boolean {
  return INGREDIENTS_HEADING_PATTERN.test(text);
}

/** Tests for two parts of a letter-spaced heading: 内 and 容, or 名 and 称：米菓. */
export function isSplitHeading(leftText: string, rightText: string): boolean {
  const leftPart = leftText.replace(/\s/g, '');
  const namePrefix = leftPart + rightText.trimStart().charAt(0);
  return HEADING_NAMES.some((name) => name.startsWith(namePrefix));
}

export function hasListSeparator(text: string): boolean {
  return /[、､,，/／]/.test(text);
}

import { isParticle } from './wordContext';
import fieldHeadings from '../data/fieldHeadings.json';
import { isClosingBracket, isOpeningBracket, toKeyPattern } from '../text/characterFolding';
import {
  findMatches,
  getMatchSpan,
  hasGapBefore,
  isClauseBoundary,
  type NormalizedText,
  type Span,
} from '../text/normalizedText';

/** `preamble` is the text before the first heading. */
export type FieldKind = 'preamble' | 'name' | 'ingredients' | 'additives' | 'allergens' | 'other';

/** One row of the panel. The span is its value: from its heading to the next heading. */
export interface Field extends Span {
  kind: FieldKind;
}

interface HeadingRule {
  kind: FieldKind;
  pattern: RegExp;
  /** Set for a word that also ends other words: 漬け原材料, 主要原料. */
  needsBoundary?: boolean;
  /** Set for a word that also occurs in sentences, where a particle follows it: 添加物は. */
  occursInProse?: boolean;
}

const HEADING_RULES: HeadingRule[] = [
  { kind: 'name', pattern: toKeyPattern(/(?:種類別)?名称|[商製]?品名|種類別/g) },
  // Any one character of 原材料名 may be misread.
  { kind: 'ingredients', pattern: toKeyPattern(/原?材料名|原材.名|原.?料名/g) },
  // 原材料 and 材料:, but not 原材料の一部に or 漬け原材料(…).
  {
    kind: 'ingredients',
    pattern: toKeyPattern(/原材料(?!の一部|[(中[]|配合)|(?:原料|材料)(?=[:\]])/g),
    needsBoundary: true,
    occursInProse: true,
  },
  // 添加物, but not a claim such as 添加物不使用.
  {
    kind: 'additives',
    pattern: toKeyPattern(/(?<!無)(?:食品)?添加物名?(?![不無等]|など|[はを]使)/g),
    occursInProse: true,
  },
  // アレルギー物質, alone or after 本品に含まれる.
  {
    kind: 'allergens',
    pattern: toKeyPattern(
      /(?:(?:本品|本製品|原材料)中?に)?(?:含まれ(?:てい)?る)?/g,
      /アレルギー(?:物質|情報|表示)|アレルゲン(?:情報|表示)?|特定原材料等?/,
    ),
  },
  { kind: 'other', pattern: toKeyPattern(new RegExp(fieldHeadings.otherHeadings.join('|'), 'g')) },
  // A nutrient is a heading only before its amount: たんぱく質 2g, but not 乳たんぱく質.
  {
    kind: 'other',
    pattern: toKeyPattern(
      /(?:エネルギー|熱量|アルコール分|(?:たんぱく|たん白|蛋白|脂)質)(?=:?\d)/g,
    ),
    needsBoundary: true,
  },
];

interface Heading extends Span {
  kind: FieldKind;
}

/** Extends a heading over the marks that set it off: 【名称】, 名称:, 名称/. */
function includeDecoration(key: string, { kind, start, end }: Heading): Heading {
  const isBracketed = isOpeningBracket(key.charAt(start - 1)) && isClosingBracket(key.charAt(end));
  const padding = isBracketed ? 1 : 0;
  const hasSeparator = /[:/・]/.test(key.charAt(end + padding));
  return { kind, start: start - padding, end: end + padding + (hasSeparator ? 1 : 0) };
}

function isHeading(
  text: NormalizedText,
  { start, end }: Span,
  { kind, needsBoundary, occursInProse }: HeadingRule,
): boolean {
  const isInWord = needsBoundary && !isClauseBoundary(text, start);
  const isInSentence =
    occursInProse && !hasGapBefore(text, end) && isParticle(text.plain.charAt(end));
  // 小麦(原産国:カナダ)
  const isInNote =
    kind === 'other' && text.key.charAt(start - 1) === '(' && text.key.charAt(end) !== ')';
  return !isInWord && !isInSentence && !isInNote;
}

function findHeadings(text: NormalizedText): Heading[] {
  return HEADING_RULES.flatMap((rule) =>
    findMatches(text.key, rule.pattern)
      .map(getMatchSpan)
      .filter((span) => isHeading(text, span, rule))
      .map(({ start, end }) => includeDecoration(text.key, { kind: rule.kind, start, end })),
  ).sort((first, second) => first.start - second.start || second.end - first.end);
}

export function findFields(text: NormalizedText): Field[] {
  let field: Field = { kind: 'preamble', start: 0, end: text.key.length };
  const fields = [field];
  for (const { kind, start, end } of findHeadings(text)) {
    if (start >= field.start) {
      field.end = start;
      field = { kind, start: end, end: text.key.length };
      fields.push(field);
    }
  }
  return fields;
}

export function isListField({ kind }: Field): boolean {
  return kind === 'ingredients' || kind === 'additives';
}

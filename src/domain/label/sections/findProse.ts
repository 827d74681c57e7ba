import { isListedIngredient } from './wordContext';
import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { isListSeparator, isOpeningBracket, joinAlternatives } from '../text/characterFolding';
import {
  findMatches,
  getMatchSpan,
  hasGapBefore,
  isClauseBoundary,
  type Span,
} from '../text/normalizedText';

// These patterns match `plain`: in a key, the ending ます would also match カカオマス.
const SENTENCE_OPENER =
  /本[製商]?品|この[製商]品|当工場|開[封栓]後|直射日光|高温多湿|要冷[蔵凍]|お好みで|万一|写真は/;
const SENTENCE_ENDING = joinAlternatives([
  // あります and しました, but not the fish にじます.
  /[いしりきれえげみめちて]ま(?:す|した)|ません|[くぐ]ださい|下さい|です(?!り)/,
  // A topic: 原料の魚は、
  /は(?=[、,])/,
  // 共通の設備で製造
  /(?<=(?:設備|ライン|施設|工場)で)(?:製造|生産)/,
]);
/** What joins an ending to the next clause: ありますが、. */
const CONJUNCTION = /(?:ので|から|[がら](?=[、,]))?[、,]?/;
const MID_CLAUSE_CUE = joinAlternatives([
  /株式会社|有限会社|\([株有]\)|工場/,
  /〒|TEL|電話|お客様|https?:|www/,
  // An address: 港区芝1-
  /[市区郡町村][^\d,、()]{0,8}\d+[-−ー丁番]/,
  // 冷暗所で保存
  /[をは]避け|をさけ|[でて]保存(?!料)/,
  // 7か月頃から, 枠外に記載
  /召し?上が|乳児用|月(?:頃|ごろ|から)|に記載/,
]);
/** Group 1 is an opener, and group 2 is an ending. */
const CUE_PATTERN = new RegExp(
  `(${SENTENCE_OPENER.source})|(${SENTENCE_ENDING.source})${CONJUNCTION.source}|${MID_CLAUSE_CUE.source}`,
  'g',
);
const HIRAGANA_PATTERN = /[ぁ-ん]/;

/** No real clause is longer, and the limit keeps text without any punctuation linear. */
const MAX_CLAUSE_LENGTH = 60;
/** How much of an ingredient's name can be on the line before the clause. */
const MAX_WRAPPED_LENGTH = 10;

function findIngredients(text: ScannedText, span: Span): WordMatch[] {
  return getLongestWords(text, span).filter((match) => isListedIngredient(text, match));
}

/** Stops after an ingredient that the sentence is glued to: 全粉乳よく振ってください. */
function findProseStart(text: ScannedText, cueStart: number, minStart: number): number {
  let start = cueStart;
  while (start > minStart && !isClauseBoundary(text, start)) {
    start -= 1;
  }
  const wordsStart = Math.max(0, start - MAX_WRAPPED_LENGTH);
  return Math.max(
    start,
    findIngredients(text, { start: wordsStart, end: cueStart }).at(-1)?.end ?? start,
  );
}

/** Stops before an ingredient that is glued to the sentence: 要冷蔵小麦粉、砂糖. */
function findProseEnd(text: ScannedText, cueEnd: number, maxEnd: number): number {
  let end = cueEnd;
  while (end < maxEnd && !isClauseBoundary(text, end)) {
    end += 1;
  }
  const nextCharacter = text.key.charAt(end);
  const continuesAsList = isListSeparator(nextCharacter) || isOpeningBracket(nextCharacter);
  const ingredient = continuesAsList ? findIngredients(text, { start: cueEnd, end })[0] : undefined;
  return ingredient?.start ?? (nextCharacter === ',' && !hasGapBefore(text, end) ? end + 1 : end);
}

/** Extends a statement over the rest of its sentence, and over the comma that joins it to a list. */
export function extendToSentence(text: ScannedText, statement: Span): Span {
  const followsComma = text.key.charAt(statement.start - 1) === ',';
  const start = followsComma ? statement.start - 1 : statement.start;
  const previousCharacter = text.plain.charAt(start - 1);
  const followsListItem =
    text.wordByEnd[start]?.word.isIngredient ||
    (followsComma && !'はで'.includes(previousCharacter));
  const followsParticle = !followsListItem && HIRAGANA_PATTERN.test(previousCharacter);
  return {
    start: followsParticle ? findProseStart(text, start - 1, start - MAX_CLAUSE_LENGTH) : start,
    end: statement.end,
  };
}

/** A comma inside a sentence would otherwise look like a cut in the list. */
function includeComma(text: ScannedText, start: number): number {
  return text.key.charAt(start - 1) === ',' && !hasGapBefore(text, start) ? start - 1 : start;
}

/** Finds the clauses that are instructions, company names or addresses, under any heading. */
export function findProse(text: ScannedText): Span[] {
  const cues = findMatches(text.plain, CUE_PATTERN);
  let previousEnd = 0;
  return cues.map((cue, cueIndex) => {
    const [, opener, ending] = cue;
    const { start, end } = getMatchSpan(cue);
    const nextCueStart = cues[cueIndex + 1]?.index ?? text.key.length;
    const span = {
      start: opener ? start : includeComma(text, findProseStart(text, start, previousEnd)),
      end: ending ? end : findProseEnd(text, end, nextCueStart),
    };
    previousEnd = span.end;
    return span;
  });
}

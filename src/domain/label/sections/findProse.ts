import { getLongestWords, type ScannedText } from '../lexicon/scanWords';
import { isListSeparator, isOpeningBracket } from '../text/characterFolding';
import { getMatchSpan, isClauseBoundary, type Span } from '../text/normalizedText';
import { isListedIngredient } from './wordContext';

// These patterns match `plain`: in a key, the ending ます would also match カカオマス.
const SENTENCE_OPENER =
  /本品|本製品|本商品|この製品|この商品|当工場|開封後|開栓後|直射日光|高温多湿|要冷蔵|要冷凍|お好みで|万一|写真は/;
const SENTENCE_ENDING =
  /(?<!含まれて|含んで|含ま)[いしりきれえげ]ま(?:す|した)|ません|ください|下さい|です(?!り)/;
const OTHER_CUE =
  /株式会社|有限会社|\(株\)|\(有\)|工場|〒|TEL|電話|お客様|https?:|www|[市区郡町村][^\d,、()]{0,8}\d+[-−ー丁番]|[をはと]避け|をさけ|[でて]保存(?!料)|召し?上が|乳児用|ヵ月|ヶ月|か月|に記載/;
const CUE_PATTERN = new RegExp(
  `(${SENTENCE_OPENER.source})|(${SENTENCE_ENDING.source})|${OTHER_CUE.source}`,
  'g',
);

/** Stops after an ingredient that the sentence is glued to: 全粉乳よく振ってください. */
function findProseStart(text: ScannedText, cueStart: number, minStart: number): number {
  let start = cueStart;
  while (start > minStart && !isClauseBoundary(text, start)) {
    start -= 1;
  }
  const ingredients = getLongestWords(text, { start, end: cueStart }).filter((match) =>
    isListedIngredient(text, match),
  );
  return ingredients.at(-1)?.end ?? start;
}

/** Stops before an ingredient that is glued to the sentence: 要冷蔵小麦粉、砂糖. */
function findProseEnd(text: ScannedText, cueEnd: number, maxEnd: number): number {
  let end = cueEnd;
  while (end < maxEnd && !isClauseBoundary(text, end)) {
    end += 1;
  }
  const lastWord = text.wordByEnd.get(end);
  const nextCharacter = text.key.charAt(end);
  const continuesAsList = isListSeparator(nextCharacter) || isOpeningBracket(nextCharacter);
  return continuesAsList && lastWord !== undefined && isListedIngredient(text, lastWord)
    ? Math.max(lastWord.start, cueEnd)
    : end;
}

/** Finds the clauses that are instructions, company names or addresses, under any heading. */
export function findProse(text: ScannedText): Span[] {
  const cues = [...text.plain.matchAll(CUE_PATTERN)];
  let previousEnd = 0;
  return cues.map((cue, cueIndex) => {
    const [, opener, ending] = cue;
    const { start, end } = getMatchSpan(cue);
    const nextCueStart = cues[cueIndex + 1]?.index ?? text.key.length;
    const span = {
      start: opener ? start : findProseStart(text, start, previousEnd),
      end: ending ? end : findProseEnd(text, end, nextCueStart),
    };
    previousEnd = span.end;
    return span;
  });
}

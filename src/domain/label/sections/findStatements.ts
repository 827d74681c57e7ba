import { isDefiniteTerm } from '../lexicon/allergenTerms';
import { isUseName } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { isListSeparator, toKeyPattern } from '../text/characterFolding';
import { isClauseBoundary, type Span } from '../text/normalizedText';
import { findNameRuns, isAllergenName, type RunName } from './findNameRuns';

export type StatementKind = 'contains' | 'precautionary' | 'freeFrom';

/** A sentence about named foods. The span covers the names and their predicate. */
export interface Statement extends Span {
  kind: StatementKind;
  names: Span;
}

const CONTEXT_LENGTH = 40;

/** The words after the names, up to the end of the sentence or the start of another. */
const PREDICATE_PATTERN = toKeyPattern(
  /^(?:類|等|など)?(?:[をがも],?|と(?=同|共通)|の(?=混入|生息|成分)|由来)(?:(?!本品|本製品|この製品|製造[者所]|(?<=含む)(?:同|当|製造工場))[^,/:。()[\]])*?(?:ます|ません|(?=$|[,/:。()[\]]|本品|本製品|この製品|製造[者所]|(?<=含む)(?:同|当|製造工場)))/,
);
const NEGATION_PATTERN = toKeyPattern(
  /^\)?(?:類|等|など|由来の?(?:原材料|原料|成分))?[はをも:]?,?(?:一切|いっさい)?(?:不使用|未使用|フリー(?!ズ)|(?:使用して|使って|含んで|含まれて|入って)(?:い?ません|おりません|い?ない|おらず)|使用せず|使わず|使わない|含みません|含まない|含まず|含まれません)/,
);
/** 無添加 also starts the names of foods (無添加みそ), so it negates only additives. */
const NO_ADDITIVE_PATTERN = toKeyPattern(/^は?無添加/);
const PRECAUTION_PATTERN = toKeyPattern(
  /工場|設備|ライン|施設|工程|同じ|同一|共通|(?:含む|含んだ|使用した|使った)(?:他の)?[製商]品|漁法|混[ざじ入獲]|食べて(?:い|お)|捕食|[餌エ]サ?と|生息|付着|可能性|場合が|おそれ|恐れ|ことがあ/,
);
const FACILITY_LEAD_PATTERN = toKeyPattern(
  /(?:工場|設備|ライン|施設|工程|製造所)内?(?:では?|には|にて|は),?$/,
);
const CONTAINS_PATTERN = toKeyPattern(
  /^(?:等|など)?(?:[をが]含[むみまん]|由来|を(?:使用して[いお]|使って[いお]))/,
);
const COLLECTIVE_LEAD_PATTERN = toKeyPattern(/一部に(?:(?!含)[^()。/])*$/);
const TOPIC_LEAD_PATTERN = /[はで][、,]?$/;

function getLead(characters: string, index: number): string {
  return characters.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

/** A claim names allergens or uses; 砂糖 or 小麦粉 before a comma is an item of the list. */
function isClaimedWith(name: RunName, lastName: RunName): boolean {
  return isUseName(lastName.word)
    ? isUseName(name.word)
    : isAllergenName(name) && lastName.word.allergenTerms.some(isDefiniteTerm);
}

/**
 * Returns where the names of a statement start within `run`. In `砂糖、卵、乳不使用` the list runs
 * into the statement, so names before a comma belong to it only if they reach a sentence start.
 */
function findNamesStart(
  text: ScannedText,
  run: RunName[],
  lastName: RunName,
  listStarts: Set<number>,
): number {
  let certainStart = lastName.start;
  let firstClaimedName = lastName;
  let name = lastName;
  for (const previousName of run.slice(0, -1).reverse()) {
    const isConjoined = name.connector === 'conjunction';
    if (isConjoined && certainStart === name.start) {
      certainStart = previousName.start;
    }
    if (
      firstClaimedName === name &&
      (isConjoined ||
        (name.connector === 'comma' &&
          certainStart === lastName.start &&
          isClaimedWith(previousName, lastName)))
    ) {
      firstClaimedName = previousName;
    }
    name = previousName;
  }
  if (TOPIC_LEAD_PATTERN.test(getLead(text.plain, name.start))) {
    return name.start;
  }
  const { start } = firstClaimedName;
  const startsSentence =
    isClauseBoundary(text, start) &&
    !isListSeparator(text.key.charAt(start - 1)) &&
    !listStarts.has(start);
  return startsSentence ? start : certainStart;
}

function classifyStatement(
  text: ScannedText,
  names: Span,
  lastName: RunName,
): Pick<Statement, 'kind' | 'end'> | null {
  const following = text.key.slice(names.end, names.end + CONTEXT_LENGTH);
  const negation =
    NEGATION_PATTERN.exec(following) ??
    (isUseName(lastName.word) ? NO_ADDITIVE_PATTERN.exec(following) : null);
  if (negation) {
    return { kind: 'freeFrom', end: names.end + negation[0].length };
  }
  const predicate = PREDICATE_PATTERN.exec(following)?.[0] ?? '';
  const lead = getLead(text.key, names.start);
  const end = names.end + predicate.length;
  if (
    FACILITY_LEAD_PATTERN.test(lead) ||
    (PRECAUTION_PATTERN.test(predicate) && !COLLECTIVE_LEAD_PATTERN.test(lead))
  ) {
    return { kind: 'precautionary', end };
  }
  return CONTAINS_PATTERN.test(following) ? { kind: 'contains', end } : null;
}

/** `listStarts` holds the index after each ingredient heading, where no sentence starts. */
export function findStatements(text: ScannedText, listStarts: Set<number>): Statement[] {
  return findNameRuns(text).flatMap((run) => {
    const [firstName] = run;
    const lastName = run.at(-1);
    if (firstName === undefined || lastName === undefined) {
      return [];
    }
    const classification = classifyStatement(
      text,
      { start: firstName.start, end: lastName.end },
      lastName,
    );
    if (classification === null) {
      return [];
    }
    const start = findNamesStart(text, run, lastName, listStarts);
    return { ...classification, start, names: { start, end: lastName.end } };
  });
}

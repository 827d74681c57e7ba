import { findNameRuns, isAllergenName, type RunName } from './findNameRuns';
import { findContainedNamesStart, findNamesStart } from './findNamesStart';
import { isUse } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { toKeyPattern } from '../text/characterFolding';
import type { Span } from '../text/normalizedText';

export type StatementKind = 'contains' | 'precautionary' | 'freeFrom';

/** A sentence about named foods. The span covers the names and the words that classify them. */
export interface Statement extends Span {
  kind: StatementKind;
  names: Span;
}

const CONTEXT_LENGTH = 40;
const LEAD_LENGTH = 24;

const NEGATION_PATTERN = toKeyPattern(
  /^\)?(?:類|等|など|由来の?(?:原材料|原料|成分))?[はをも:]?,?(?:一切|いっさい)?/,
  /[不未]使用|フリー(?!ズ)|(?:使用して|使って|含んで|含まれて|入って)(?:い?ません|おりません|い?ない|おらず)|使用せず|使わ(?:ず|ない)|含ま(?:ず|ない|れません)|含みません/,
);
/** 無添加 also starts the names of foods (無添加みそ), so it negates only additives. */
const NO_ADDITIVE_PATTERN = toKeyPattern(/^(?:は?無添加|ゼロ)/);

/** A particle, then the rest of the sentence as far as a word for shared equipment or bycatch. */
const PRECAUTION_PATTERN = toKeyPattern(
  /^(?:類|等|など)?(?:[をがも],?|と(?=同|共)|の(?=混入|生息|製|輸送))/,
  /(?:(?!本品|本製品|この製品|製造[者所]|ます|おり|(?<=含む)(?:同|当|製造工場))[^,/:。()[\]])*/,
  /工場|設備|ライン|施設|工程|同じ|同一|共[通用有]|(?:含む|含んだ|使用した|使った|とする)(?:他の)?(?:製(?!造)|商品)|漁法|混[ざじ入獲]|食べて[いおま]|(?<=を)食(?![塩品用物])|捕食|餌|エサ|生息|共生|輸送|付着|可能性|場合が|おそれ|恐れ|ことがあ/,
);
const FACILITY_LEAD_PATTERN = toKeyPattern(
  /(?:工場|設備|ライン|施設|工程)内?(?:では?|には|にて|は),?$/,
);
const DISTANT_FACILITY_PATTERN = toKeyPattern(/(?:工場|設備|ライン)では(?:(?!ます|料名)[^(/。])*$/);
const COLLECTIVE_LEAD_PATTERN = toKeyPattern(/一部に$/);
const CONTAINS_PATTERN = toKeyPattern(
  /^(?:等|など)?(?:[をが]含(?:む|みます|んでいます|まれて?い?ます)|(?=[をが](?:使用し|使っ|使われ|使用され|入っ|配合し)て[いお]))/,
);

/** The context of a name ends at a blank line, where the text of another photo can start. */
function getFollowingKey(text: ScannedText, start: number): string {
  const blankLineOffset = text.gaps.slice(start, start + CONTEXT_LENGTH).indexOf('blankLine');
  return text.key.slice(start, start + (blankLineOffset === -1 ? CONTEXT_LENGTH : blankLineOffset));
}

function getLeadingKey(text: ScannedText, end: number): string {
  return text.gaps[end] === 'blankLine' ? '' : text.key.slice(Math.max(0, end - LEAD_LENGTH), end);
}

function createStatement(
  kind: StatementKind,
  start: number,
  end: number,
  predicate = '',
): Statement {
  return { kind, start, end: end + predicate.length, names: { start, end } };
}

/** Reads a sentence that is cut off after its names: 本品製造工場では卵、乳. */
function readUnfinishedPrecaution(run: RunName[]): Statement | [] {
  const otherIndex = run.findIndex((name) => !isAllergenName(name));
  const names = otherIndex === -1 ? run : run.slice(0, otherIndex);
  const lastName = names.at(-1);
  return names[0] && lastName ? createStatement('precautionary', names[0].start, lastName.end) : [];
}

function readStatement(text: ScannedText, run: RunName[], listStarts: Set<number>): Statement | [] {
  const firstName = run[0];
  const lastName = run.at(-1);
  if (firstName === undefined || lastName === undefined) {
    return [];
  }
  const { end } = lastName;
  const lead = getLeadingKey(text, firstName.start);
  const following = getFollowingKey(text, end);
  // 一部に always declares, whatever text from another row follows its names.
  const isCollective = COLLECTIVE_LEAD_PATTERN.test(lead);
  const findStart = (): number =>
    isCollective ? lastName.start : findNamesStart(text, run, listStarts);

  const negation =
    NEGATION_PATTERN.exec(following) ??
    (isUse(lastName.word.entry) ? NO_ADDITIVE_PATTERN.exec(following) : null);
  if (negation) {
    return createStatement('freeFrom', findStart(), end, negation[0]);
  }
  const hasFacilityLead = FACILITY_LEAD_PATTERN.test(lead);
  const precaution = isCollective ? null : PRECAUTION_PATTERN.exec(following);
  if (precaution) {
    return createStatement(
      'precautionary',
      hasFacilityLead ? firstName.start : findStart(),
      end,
      precaution[0],
    );
  }
  if (hasFacilityLead) {
    return readUnfinishedPrecaution(run);
  }
  const containment =
    lastName.word.allergenTerms.length > 0 ? CONTAINS_PATTERN.exec(following) : null;
  if (containment === null) {
    return [];
  }
  // Text from a neighboring column can come between 工場では and the names, and cut off the rest.
  const isInterrupted = !isCollective && DISTANT_FACILITY_PATTERN.test(lead);
  return isInterrupted
    ? createStatement('precautionary', findStart(), end, containment[0])
    : createStatement(
        'contains',
        isCollective ? firstName.start : findContainedNamesStart(text, run),
        end,
        containment[0],
      );
}

/** `listStarts` holds the index after each ingredient heading, where no sentence starts. */
export function findStatements(text: ScannedText, listStarts: Set<number>): Statement[] {
  return findNameRuns(text).flatMap((run) => readStatement(text, run, listStarts));
}

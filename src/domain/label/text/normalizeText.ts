import { foldCharacter } from './characterFolding';
import type { Gap, NormalizedText } from './normalizedText';
import characterFolding from '../data/characterFolding.json';

/** Zero-width characters, variation selectors, and the underscores of `_小麦_`. */
export const INVISIBLE_PATTERN =
  /[_＿\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/g;
/** Text pasted from a web page has tags such as <br>, while <原材料名> is a heading. */
export const HTML_TAG_PATTERN = /<\/?[a-z][^<>\u3040-\u9fff]{0,200}>/gi;

const HTML_LINE_BREAK_PATTERN = /^<\/?(?:br|p|div|tr|li)\b/i;
const HTML_ENTITY_PATTERN = /&(?:[a-z]{2,6}|#\d{1,5});/g;
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const BLANK_LINE_PATTERN = /\n[\0 \t\u00a0\u3000]*\n/g;
const BLANK_LINE = '\u2029';
const VOICING_MARKS = ['\u3099', '\u309a'];
/** Stands for removed markup, so that every index still refers to the source. */
const FILLER = '\0';

/** NFKC can turn one character into several: ㈱ into (株). */
interface CharacterForms {
  plain: string[];
  key: string[];
  isVoicingMark: boolean;
}

// On a phone `normalize` is a call into the OS, so each distinct character is converted once.
const formsByCodeUnit = new Map<number, CharacterForms>();

/** Both forms are empty for whitespace, for marks that count as whitespace and for `FILLER`. */
function createCharacterForms(codeUnit: number): CharacterForms {
  const plain = String.fromCharCode(codeUnit)
    .normalize('NFKC')
    .split('')
    .filter(
      (part) => part.trim() !== '' && part !== FILLER && !characterFolding.spaces.includes(part),
    );
  const forms = {
    plain,
    key: plain.map(foldCharacter),
    isVoicingMark: VOICING_MARKS.includes(plain.join('')),
  };
  formsByCodeUnit.set(codeUnit, forms);
  return forms;
}

function padWithFiller(replacement: string, match: string): string {
  return replacement.padEnd(match.length, FILLER);
}

function maskMarkup(source: string): string {
  return source
    .replace(HTML_TAG_PATTERN, (tag) =>
      padWithFiller(HTML_LINE_BREAK_PATTERN.test(tag) ? '\n' : '', tag),
    )
    .replace(HTML_ENTITY_PATTERN, (entity) => padWithFiller(' ', entity))
    .replace(LINE_BREAK_PATTERN, (lineBreak) => padWithFiller('\n', lineBreak))
    .replace(INVISIBLE_PATTERN, (invisible) => padWithFiller('', invisible))
    .replace(BLANK_LINE_PATTERN, (blankLine) => padWithFiller(BLANK_LINE, blankLine));
}

function extendGap(gap: Gap, whitespace: string): Gap {
  if (whitespace === FILLER) {
    return gap;
  }
  if (gap === 'blankLine' || whitespace === BLANK_LINE) {
    return 'blankLine';
  }
  return gap === 'lineBreak' || whitespace === '\n' ? 'lineBreak' : 'space';
}

export function normalizeText(source: string): NormalizedText {
  const maskedSource = maskMarkup(source);
  const plain: string[] = [];
  const key: string[] = [];
  const gaps: Gap[] = [];
  const sourceStarts: number[] = [];
  const sourceEnds: number[] = [];
  let gap: Gap = 'none';

  for (let index = 0; index < maskedSource.length; index += 1) {
    const codeUnit = maskedSource.charCodeAt(index);
    const forms = formsByCodeUnit.get(codeUnit) ?? createCharacterForms(codeUnit);
    if (forms.plain.length === 0) {
      gap = extendGap(gap, maskedSource.charAt(index));
    } else if (forms.isVoicingMark && plain.length > 0) {
      // ﾊﾞ and ハ゛ are two characters for バ, and a line can wrap between them.
      const lastIndex = plain.length - 1;
      const voiced = `${plain[lastIndex]}${forms.plain[0]}`.normalize('NFC').charAt(0);
      plain[lastIndex] = voiced;
      key[lastIndex] = foldCharacter(voiced);
      sourceEnds[lastIndex] = index + 1;
      gap = 'none';
    } else {
      for (let offset = 0; offset < forms.plain.length; offset += 1) {
        plain.push(forms.plain[offset] ?? '');
        key.push(forms.key[offset] ?? '');
        gaps.push(gap);
        sourceStarts.push(index);
        sourceEnds.push(index + 1);
        gap = 'none';
      }
    }
  }
  return { source, plain: plain.join(''), key: key.join(''), gaps, sourceStarts, sourceEnds };
}

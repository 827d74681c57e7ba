import { joinAlternatives, toKeyPattern } from '../text/characterFolding';

// A lead pattern matches the key before a run of names, and any other pattern the key after it.

/** The )等 of (卵・乳)等不使用, or the 由来の成分 of 卵由来の成分が含まれます. */
const NAME_SUFFIX = /\)?(?:類|等|など|(?:由来の?|の)(?:原材料|原料|成分))?/;
/** The 原料の一部に of 卵を原料の一部に使用しています. */
const LOCATION = /(?:原材?料(?:の一部)?に)?/;

const NEGATIONS = [
  // 不使用 and 小麦フリー, but not フリーズドライ.
  /[不未]使用|フリー(?!ズ)/,
  // 使用していません
  /(?:使用して|使用されて|使って|使われて|配合して|含有して|含んで|含まれて|入って)(?:い?ません|おりません|い?ない|おらず)/,
  /使用せず|使わ(?:ず|ない)|含ま(?:ず|ない|れません)|含みません/,
];
export const NEGATION_PATTERN = toKeyPattern(
  /^/,
  NAME_SUFFIX,
  /[はをもが:]?,?/,
  LOCATION,
  /(?:一切|いっさい)?/,
  joinAlternatives(NEGATIONS),
);

/** 無添加 also starts the names of foods (無添加みそ), so it negates only additives. */
export const NO_ADDITIVE_PATTERN = toKeyPattern(/^(?:は?無添加|ゼロ)/);

/** The particle of 卵を, そばと同じ or えびの混入. */
const PRECAUTION_PARTICLE = /^(?:類|等|など)?(?:[をがも],?|と(?=同|共)|の(?=混入|生息|製|輸送))/;
/** Any text as far as punctuation, or a word that starts or ends another sentence. */
const REST_OF_CLAUSE =
  /(?:(?!本品|本製品|この製品|製造[者所]|ます|おり|(?<=含む)(?:同|当|製造工場))[^,/:。()[\]])*/;
const PRECAUTIONS = [
  // 共通の設備で製造
  /工場|設備|ライン|施設|工程|同じ|同一|共[通用有]|輸送/,
  // 卵を含む製品
  /(?:含む|含んだ|使用した|使った|とする)(?:他の)?(?:製(?![造菓剤])|商品)/,
  // えびが混ざる漁法
  /漁法|混[ざじ入獲]|生息|共生|付着/,
  // かにを食べています, also when it is cut off after 食.
  /食べて[いおま]|(?<=を)食(?![塩品用物])|捕食|餌|エサ/,
  // 入っている場合があります
  /可能性|場合が|おそれ|恐れ|ことがあ/,
];
export const PRECAUTION_PATTERN = toKeyPattern(
  PRECAUTION_PARTICLE,
  REST_OF_CLAUSE,
  joinAlternatives(PRECAUTIONS),
);

/** A precaution whose last name or particle is misread: the ・小表を含む製品 after 卵. */
export const MISREAD_PRECAUTION_PATTERN = toKeyPattern(
  /^[^/:。()[\]]{1,8}(?:含む|使用した)(?:製品|設備)/,
);

export const FACILITY_LEAD_PATTERN = toKeyPattern(
  joinAlternatives([
    // 本品製造工場では
    /(?:工場|設備|ライン|施設|工程)内?(?:では?|には|にて|は)/,
    // 同じ釜で
    /同[じ一]の?(?:釜|鍋|湯|油|厨房|機械|器具)では?/,
    /コンタミ(?:ネーション)?(?:情報)?[:\]]?/,
  ]),
  /,?$/,
);

/** 工場では, then text from a neighboring column that ends no sentence and starts no list. */
export const DISTANT_FACILITY_LEAD_PATTERN = toKeyPattern(
  /(?:工場|設備|ライン)では(?:(?!ます|料名)[^(/。])*$/,
);

/** The start of (一部に卵を含む). */
export const COLLECTIVE_LEAD_PATTERN = toKeyPattern(/一部に$/);

const USAGE_VERB =
  /(?:使用し|使っ|使われ|使用され|入っ|配合し|含まれ|含有し)(?:て[いお]|ます)|含んで[いお]/;

/** Only the words of a declaration are consumed, so that other predicates stay out of the list. */
export const CONTAINS_PATTERN = toKeyPattern(
  /^(?:等|など)?/,
  joinAlternatives([
    /[をが]含(?:む|みます|んでいます|まれて?い?ます)/,
    new RegExp(`(?=${NAME_SUFFIX.source}[をが]${LOCATION.source}(?:${USAGE_VERB.source}))`),
    // 原材料は卵です, くるみ入りです
    /(?=(?:入り)?です)/,
  ]),
);

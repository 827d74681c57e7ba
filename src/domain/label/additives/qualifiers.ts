import { joinAlternatives, toKeyPattern } from '../text/characterFolding';

const SALT = '(?:na|k|ca|mg|fe|ナトリウム|カリウム|カルシウム|マグネシウム)';
const SALTS_PATTERN = new RegExp(`^${SALT}{1,4}$`);
const FINAL_SALT_PATTERN = new RegExp(`${SALT}$`);
const SUBGROUP_PATTERN = toKeyPattern(
  joinAlternatives([
    /^(?:アミノ酸|核酸|有機酸|無機塩)(?:等|など)?$/,
    // アミノ酸等 with its kanji misread, but not the food アミノ酸液.
    /^アミノ(?!酸液).{1,3}$/,
  ]),
);
/** The INS300 or E300 of an imported food. */
const CODE_PATTERN = /^(?:ins|e)\d+[a-z]?$/;

/** Tests for a subgroup, which only the name 調味料 takes. */
export function isSeasoningSubgroup(key: string): boolean {
  return SUBGROUP_PATTERN.test(key);
}

/** Tests for text that only qualifies the additive before it: リン酸塩(Na、K), 調味料(アミノ酸等). */
export function isQualifier(key: string): boolean {
  return SALTS_PATTERN.test(key) || isSeasoningSubgroup(key) || CODE_PATTERN.test(key);
}

export function findSalt(key: string): string | undefined {
  return FINAL_SALT_PATTERN.exec(key)?.[0];
}

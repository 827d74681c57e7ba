import { toKeyPattern } from '../text/characterFolding';

const SALTS_PATTERN = /^(?:na|k|ca|mg|fe|ナトリウム|カリウム|カルシウム|マグネシウム){1,4}$/;
const SUBGROUP_PATTERN = toKeyPattern(/^(?:アミノ酸|核酸|有機酸|無機塩)(?:等|など)?$/);
const CODE_PATTERN = /^(?:ins|e)\d+[a-z]?$/;

/** Tests for text that only qualifies the additive before it: リン酸塩(Na、K), 調味料(アミノ酸等). */
export function isQualifier(key: string): boolean {
  return SALTS_PATTERN.test(key) || SUBGROUP_PATTERN.test(key) || CODE_PATTERN.test(key);
}

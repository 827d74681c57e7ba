import { toKey, toKeyPattern } from '../text/characterFolding';

describe('toKeyPattern', () => {
  it('matches the key of the text that the pattern spells', () => {
    expect(toKey('一部に卵')).toMatch(toKeyPattern(/^一部に/, /卵|乳/));
  });

  it('folds the escapes that a minifier writes', () => {
    expect(toKey('を含む')).toMatch(toKeyPattern(/^\u3092\u542b\u3080$/));
  });
});

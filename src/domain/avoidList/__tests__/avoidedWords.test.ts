import { analyzeLabel } from '@/domain/label/analyzeLabel';

import { findWordHits } from '../avoidedWords';

it.each([
  ['中国産', 'うなぎ（中国産）、しょうゆ'],
  ['遺伝子組換え', '大豆（遺伝子組換え）、食塩'],
  ['遺伝子組換え', 'とうもろこし（遺伝子組換え不分別）、食塩'],
])("finds the word %s in an ingredient's note in %s", (word, text) => {
  expect(findWordHits(analyzeLabel(text), [word])).toMatchObject([{ word }]);
});

it.each([
  '大豆（遺伝子組換えでない）',
  '大豆（非遺伝子組換え）',
  '大豆（遺伝子組換え混入防止管理済）',
])('does not find a word that the note in %s negates', (text) => {
  expect(findWordHits(analyzeLabel(text), ['遺伝子組換え'])).toEqual([]);
});

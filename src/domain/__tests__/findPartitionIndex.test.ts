import { findPartitionIndex } from '../findPartitionIndex';

it.each([
  [[], 0],
  [[5, 6], 0],
  [[1, 5, 5, 9], 1],
  [[1, 2, 3], 3],
])('finds where the values below 5 end in %j', (values, expectedIndex) => {
  expect(findPartitionIndex(values.length, (index) => values[index] < 5)).toBe(expectedIndex);
});

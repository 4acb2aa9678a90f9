import seedrandom from 'seedrandom';
import {createGateProblem} from './gateProblem';

const getRandom = seedrandom('gate');
const problems = Array.from({length: 500}, () => createGateProblem({product: 72}, getRandom));

test('factors range from 6 to 12', () => {
  expect(new Set(problems.flatMap(({a, b}) => [a, b]))).toEqual(new Set([6, 7, 8, 9, 10, 11, 12]));
});

test('a new problem never has the previous product', () => {
  expect(problems.map(({a, b}) => a * b)).not.toContain(72);
});

import { createProblem } from '../problems/operands';
import { listTechniques } from './classifyProblem';

test.each([
  ['add', [347], []],
  ['add', [2, 7], ['direct']],
  ['add', [3, 4], ['fiveComplement']],
  ['add', [9, 1], ['tenComplement']],
  ['add', [49, 1], ['fiveComplement', 'tenComplement']],
  ['add', [7, 6], ['combined']],
  ['add', [7, 6, 2, 1], ['direct', 'fiveComplement', 'combined']],
  ['sub', [50, 1], ['fiveComplement', 'tenComplement']],
  ['sub', [102, 7], ['tenComplement', 'combined']],
  ['mul', [19, 9], ['direct', 'tenComplement']],
])('%s %j needs %j', (operation, operands, expected) => {
  expect(listTechniques(createProblem(operation, operands))).toEqual(expected);
});

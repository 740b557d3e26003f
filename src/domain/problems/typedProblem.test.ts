import { formatProblem } from './formatProblem';
import {
  EMPTY_TYPED_INPUT,
  formatTypedInput,
  parseTypedProblem,
  reduceTypedInput,
} from './typedProblem';

const KEYS = {
  '+': 'add',
  '-': 'sub',
  '*': 'mul',
  '/': 'div',
  '<': 'backspace',
  C: 'clear',
};

function typeKeys(text) {
  return [...text]
    .map(character => KEYS[character] ?? Number(character))
    .reduce(reduceTypedInput, EMPTY_TYPED_INPUT);
}

test.each([
  ['', ''],
  ['1692/', '1,692 ÷'],
  ['007+000', '7 + 0'],
  ['5+*3', '5 × 3'],
  ['-5', '0 − 5'],
  ['12+34<', '12 + 3'],
  ['12+3<', '12 +'],
  ['12+<3', '123'],
  ['1<<', ''],
  ['12+3C4', '4'],
  ['1234567891', '123,456,789'],
  ['0000000000012', '12'],
])('the keys "%s" display "%s"', (text, expected) => {
  expect(formatTypedInput(typeKeys(text))).toBe(expected);
});

test.each([
  ['123456789', null],
  ['1234567891', 'digitCount'],
  ['1234567891+', null],
  ['1+'.repeat(14) + '1', null],
  ['1+'.repeat(15), 'operandCount'],
])('the keys "%s" exceed the limit %s', (text, expected) => {
  expect(typeKeys(text).exceededLimit).toBe(expected);
});

test.each([
  ['347', 'add', [347], 347],
  ['347+058', 'add', [347, 58], 405],
  ['7-7', 'sub', [7, 7], 0],
  ['12-5+3', 'add', [12, -5, 3], 10],
  ['0*5', 'mul', [0, 5], 0],
  ['1000000*2', 'mul', [1000000, 2], 2000000],
  ['17/5', 'div', [17, 5], 3],
  ['5/36', 'div', [5, 36], 0],
])('"%s" parses as %s %j on 7 columns', (text, operation, operands, answer) => {
  expect(parseTypedProblem(typeKeys(text), 7).problem).toEqual({
    operation,
    operands,
    answer,
  });
});

test('a subtracted zero keeps its sign in a column sum', () => {
  const { problem } = parseTypedProblem(typeKeys('5-0+3'), 7);

  expect(formatProblem(problem)).toBe('5 − 0 + 3');
});

test.each([
  ['', { kind: 'incomplete' }],
  ['5+', { kind: 'incomplete' }],
  ['2*3*4', { kind: 'chainedOperator' }],
  ['2+8/4', { kind: 'chainedOperator' }],
  ['5/00', { kind: 'divisionByZero' }],
  ['3-5', { kind: 'negativeResult' }],
  ['3-5+9', { kind: 'negativeRunningTotal', operand: 5 }],
  ['9999999+1', { kind: 'tooManyColumns', requiredColumnCount: 8 }],
  ['9999999+1-5', { kind: 'tooManyColumns', requiredColumnCount: 8 }],
  ['9999999/3', { kind: 'tooManyColumns', requiredColumnCount: 9 }],
  ['999999999*999999999', { kind: 'tooManyColumns', requiredColumnCount: 18 }],
])('"%s" is refused on 7 columns with %j', (text, refusal) => {
  expect(parseTypedProblem(typeKeys(text), 7)).toMatchObject({
    problem: null,
    refusal,
  });
});

import { DEFAULT_SETUPS } from './setup';
import { resolveSetup } from './setupRules';

test.each([
  ['relax', { operation: 'mul', operandCount: 5 }, { operandCount: 2 }],
  ['relax', { operation: 'mixed', technique: 'direct' }, { technique: null }],
  [
    'relax',
    { operation: 'sub', technique: 'tenComplement' },
    { technique: null },
  ],
  ['relax', { operation: 'sub', level: 2, technique: 'tenComplement' }, {}],
  [
    'challenge',
    { operandCount: 5, technique: 'direct' },
    { operandCount: 2, technique: null },
  ],
  ['anzan', { displayTimeMs: 100 }, { displayTimeMs: 500 }],
  ['anzan', { displayTimeMs: 100, hasExpertSpeeds: true }, {}],
])('in %s, resolving %j changes %j', (mode, choices, expectedChanges) => {
  const setup = { ...DEFAULT_SETUPS[mode], ...choices };

  expect(resolveSetup(mode, setup)).toEqual({ ...setup, ...expectedChanges });
});

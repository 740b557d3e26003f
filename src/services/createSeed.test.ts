import { createSeed } from './createSeed';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 0],
  [1 - Number.EPSILON, 0xffffffff],
])('a random value of %d gives the seed %d', (randomValue, expectedSeed) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

  expect(createSeed()).toBe(expectedSeed);
});

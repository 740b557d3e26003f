import tinycolor from 'tinycolor2';
import { THEMES } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'card', 'inset', 'primaryTint'];
const TINTS = ['successTint', 'errorTint', 'rewardTint'];

/** Each text color, with the backgrounds that it is drawn on. */
const BACKGROUNDS_BY_TEXT_ROLE = {
  text: [...SURFACES, ...TINTS, 'track'],
  mutedText: [...SURFACES, ...TINTS, 'track'],
  primaryText: [...SURFACES, ...TINTS],
  successText: [...SURFACES, 'successTint'],
  errorText: [...SURFACES, 'errorTint'],
  rewardText: [...SURFACES, 'rewardTint'],
  timerText: ['timerTint'],
  onPrimary: ['primary'],
  onHeader: ['header', 'headerTint'],
  onHeaderMuted: ['header'],
  onInverse: ['inverse', 'inverseTint'],
  onInverseMuted: ['inverse'],
  card: ['errorText'],
};

function listLowContrastPairs(pairs, minContrast) {
  return pairs.filter(
    ([foreground, background]) =>
      tinycolor.readability(foreground, background) < minContrast,
  );
}

describe.each(Object.values(THEMES))('$name', ({ colors, accents, abacus }) => {
  test('every text color is legible on its backgrounds', () => {
    const pairs = Object.entries(BACKGROUNDS_BY_TEXT_ROLE).flatMap(
      ([role, backgrounds]) =>
        backgrounds.map(background => [colors[role], colors[background]]),
    );
    pairs.push([colors.errorText, accents.red.tint]);
    expect(listLowContrastPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('every accent is legible on its tint', () => {
    const pairs = Object.values(accents).map(({ foreground, tint }) => [
      foreground,
      tint,
    ]);
    expect(listLowContrastPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('the target marker and the unit dots stand out', () => {
    const pairs = [
      [abacus.marker, abacus.highlightedColumn],
      [abacus.onMarker, abacus.marker],
      [abacus.beamEdge, abacus.beam],
    ];
    expect(listLowContrastPairs(pairs, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });
});

import type { ThemeId } from '../domain/settings';
import {
  type AbacusBaseColors,
  type AbacusColors,
  deriveAbacusColors,
} from './abacusColors';
import {
  CANDY_COLORS,
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from './palettes';

export type Theme = Palette & { name: string; abacus: AbacusColors };

function createTheme(
  name: string,
  palette: Palette,
  baseColors: AbacusBaseColors,
): Theme {
  return { ...palette, name, abacus: deriveAbacusColors(baseColors) };
}

export const THEMES: Record<ThemeId, Theme> = {
  boxwood: createTheme('Boxwood', LIGHT_PALETTE, {
    beads: ['#E0A04A'],
    frame: '#3B2417',
    panel: '#FBF3E4',
    rod: '#C9AE82',
  }),
  indigo: createTheme('Indigo', LIGHT_PALETTE, {
    beads: ['#6366F1'],
    frame: '#1E1B4B',
    panel: '#F5F7FF',
    rod: '#B4BCE0',
  }),
  sakura: createTheme('Sakura', LIGHT_PALETTE, {
    beads: ['#F0789E'],
    frame: '#5B2338',
    panel: '#FFF5F8',
    rod: '#DDB5C2',
  }),
  matcha: createTheme('Matcha', LIGHT_PALETTE, {
    beads: ['#6FAE54'],
    frame: '#23391F',
    panel: '#F5FAEE',
    rod: '#B9C79F',
  }),
  candy: createTheme('Candy', LIGHT_PALETTE, {
    beads: CANDY_COLORS,
    frame: '#6B461F',
    panel: '#FFF9EE',
    rod: '#D2B58C',
  }),
  night: createTheme('Night', DARK_PALETTE, {
    beads: ['#5DC8F0'],
    frame: '#05070F',
    panel: '#171C2E',
    rod: '#49526F',
  }),
};

import type { ColumnCount } from './abacus/digits';

export const THEME_IDS = [
  'boxwood',
  'indigo',
  'sakura',
  'matcha',
  'candy',
  'night',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const MOVE_STYLES = ['tap', 'drag'] as const;
export type MoveStyle = (typeof MOVE_STYLES)[number];

export const DECIMAL_COUNTS = [0, 1, 2, 3] as const;
export type DecimalCount = (typeof DECIMAL_COUNTS)[number];

export type Settings = {
  columnCount: ColumnCount;
  themeId: ThemeId;
  moveStyle: MoveStyle;
  isSoundEnabled: boolean;
  isVibrationEnabled: boolean;
  isValueVisible: boolean;
  areUnitMarksVisible: boolean;
  isLeftHanded: boolean;
  isSwipeClearEnabled: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  columnCount: 9,
  themeId: 'boxwood',
  moveStyle: 'drag',
  isSoundEnabled: true,
  isVibrationEnabled: true,
  isValueVisible: true,
  areUnitMarksVisible: true,
  isLeftHanded: false,
  isSwipeClearEnabled: true,
};

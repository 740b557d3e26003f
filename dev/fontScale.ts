import { Dimensions } from 'react-native';

/** Stands in for the system's text size, which react-native-web fixes at 1. */
export function setFontScale(fontScale: number) {
  function applyFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  applyFontScale();
  // Each resize replaces the dimensions object.
  Dimensions.addEventListener('change', applyFontScale);
}

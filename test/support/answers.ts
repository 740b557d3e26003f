// Independent of src/, so that a defect there cannot cancel itself out in a test.

/** Evaluates printed terms such as "1,200 − 5 + 3" from left to right. */
export function solveProblemText(text: string): number {
  const terms = text.replace(/,/g, '').matchAll(/([+−×÷]?)\s*(\d+)/g);
  return [...terms].reduce((total, [, symbol, digits]) => {
    const operand = Number(digits);
    switch (symbol) {
      case '−':
        return total - operand;
      case '×':
        return total * operand;
      case '÷':
        return total / operand;
      default:
        return total + operand;
    }
  }, 0);
}

/** Returns the test ids of the beads to tap to go from `startValue` to `value`. */
export function listBeadTaps(startValue: number, value: number): string[] {
  const testIDs: string[] = [];
  for (let columnIndex = 8; columnIndex >= 0; columnIndex--) {
    const startDigit = Math.floor(startValue / 10 ** columnIndex) % 10;
    const digit = Math.floor(value / 10 ** columnIndex) % 10;
    if (startDigit >= 5 !== digit >= 5) {
      testIDs.push(`bead-${columnIndex}-heaven`);
    }
    const earthCount = digit % 5;
    if (earthCount !== startDigit % 5) {
      const earthIndex =
        earthCount > startDigit % 5 ? earthCount - 1 : earthCount;
      testIDs.push(`bead-${columnIndex}-earth-${earthIndex}`);
    }
  }
  return testIDs;
}

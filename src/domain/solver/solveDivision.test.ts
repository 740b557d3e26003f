import fc from 'fast-check';
import { solveDivision } from './solveDivision';

/** The method as schoolbook long division, sharing no code with the solver. */
function listReferenceValues(dividend, divisor) {
  const divisorDigits = [...String(divisor)].map(Number);
  const values = [dividend];
  let quotient = 0;
  let remainder = dividend;
  const recordValue = () =>
    values.push(quotient * 10 ** (divisorDigits.length + 1) + remainder);

  for (let unit = 10 ** (String(dividend).length - 1); unit >= 1; unit /= 10) {
    if (remainder < divisor * unit) {
      continue;
    }
    let digitUnit = unit * 10 ** (divisorDigits.length - 1);
    let trialDigit = Math.min(
      9,
      Math.floor(remainder / (divisorDigits[0] * digitUnit)),
    );
    let usedValue = 0;
    quotient += trialDigit * unit;
    recordValue();
    for (const digit of divisorDigits) {
      while (trialDigit * digit * digitUnit > remainder) {
        trialDigit--;
        quotient -= unit;
        recordValue();
        remainder += usedValue;
        recordValue();
      }
      remainder -= trialDigit * digit * digitUnit;
      recordValue();
      usedValue += digit * digitUnit;
      digitUnit /= 10;
    }
  }
  return values.filter((value, index) => value !== values[index - 1]);
}

function listValues(dividend, divisor) {
  return solveDivision(dividend, divisor).map(step => step.targetValue);
}

test('any division passes through the values of the reference method', () => {
  fc.assert(
    fc.property(
      fc.noBias(fc.nat(999999)),
      fc.oneof(...[9, 99, 999, 9999].map(max => fc.integer({ min: 1, max }))),
      (dividend, divisor) => {
        expect(listValues(dividend, divisor)).toEqual(
          listReferenceValues(dividend, divisor),
        );
      },
    ),
    { numRuns: 5000 },
  );
});

test('a revision lowers the trial digit, then adds back the used digits', () => {
  expect(solveDivision(1225, 35).slice(1, 6)).toMatchObject([
    { kind: 'quotientDigit', trialDigit: 4 },
    { kind: 'subtractProduct', product: 12 },
    { kind: 'reviseQuotient', product: 20, availableValue: 2, revisedDigit: 3 },
    { kind: 'addBack', usedDigits: 3, columnIndex: 2 },
    { kind: 'subtractProduct', product: 15 },
  ]);
});

test('a trial digit is revised until its product fits', () => {
  const revisions = solveDivision(95, 19).filter(
    step => step.kind === 'reviseQuotient',
  );

  expect(revisions.map(step => step.revisedDigit)).toEqual([8, 7, 6, 5]);
});

test('the add-back keeps an inner zero of the divisor in position', () => {
  const addBack = solveDivision(1215, 305).find(
    step => step.kind === 'addBack',
  );

  expect(addBack).toMatchObject({ startValue: 30015, targetValue: 30315 });
});

test('the estimate is capped at 9', () => {
  expect(solveDivision(153, 17)[1]).toMatchObject({
    trialDigit: 9,
    isCapped: true,
  });
});

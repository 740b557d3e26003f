import { applyMove } from '../abacus/beadMove';
import { createProblem } from '../problems/operands';
import { solveProblem } from './solveProblem';

function listMovesAfterFirstOperand(operation, operands) {
  return solveProblem(createProblem(operation, operands))
    .slice(1)
    .flatMap(step => step.moves);
}

/** Sums each run of consecutive moves on one column. */
function sumByColumn(moves) {
  const sums = [];
  moves.forEach((move, index) => {
    const isSameColumn = moves[index - 1]?.columnIndex === move.columnIndex;
    sums.push(applyMove(isSameColumn ? sums.pop() : 0, move));
  });
  return sums;
}

test.each([
  // J. Cabrera, jccsvq/libro-abaco
  ['add', [3, 4], [5, -1]],
  ['add', [3, 3], [5, -2]],
  ['sub', [9, 7], [-2, -5]],
  // Tochio, Computation on the Soroban
  ['sub', [1000, 997], [-1000, 100, -100, 10, -10, 3]],
  // Totton Heffelfinger
  ['sub', [146, 57], [-100, 50, -10, 3]],
  // abacus-infinity.hatenablog.jp
  ['add', [5, 5], [-5, 10]],
  ['add', [2, 3], [5, -2]],
  ['sub', [10, 5], [-10, 5]],
  ['sub', [5, 2], [3, -5]],
  // chiamonline.com
  ['sub', [12, 6], [-10, 5, -1]],
  // funabacus.blogspot.com
  ['add', [3, 7], [-3, 10]],
  ['add', [9, 7], [-3, 10]],
  ['sub', [10, 7], [-10, 3]],
  ['sub', [16, 7], [-10, 3]],
  // rightlobemath.com
  ['sub', [64, 19], [-10, 40, -50, 5, -4]],
  ['sub', [12, 7], [-10, 5, -2]],
  // sorobanexam.org
  ['add', [13, 21], [20, 1]],
])(
  '%s %j makes the published bead moves %j',
  (operation, operands, expected) => {
    const moves = listMovesAfterFirstOperand(operation, operands);
    expect(moves.map(move => applyMove(0, move))).toEqual(expected);
  },
);

test.each([
  // J. Cabrera, jccsvq/libro-abaco
  ['add', [999995, 7], [-3, -90, -900, -9000, -90000, -900000, 1000000]],
  ['sub', [1000006, 7], [-1000000, 900000, 90000, 9000, 900, 90, 3]],
  // Tochio, Computation on the Soroban
  ['add', [357, 823], [-200, 1000, 20, -7, 10]],
  // Totton Heffelfinger
  ['add', [89, 560], [500, -40, 100]],
  // abacus-infinity.hatenablog.jp
  ['add', [9, 1], [-9, 10]],
])(
  '%s %j makes the published column changes %j',
  (operation, operands, expected) => {
    const moves = listMovesAfterFirstOperand(operation, operands);
    expect(sumByColumn(moves)).toEqual(expected);
  },
);

// Division values are converted to this app's layout, with the dividend at the right.
test.each([
  // J. Cabrera, jccsvq/libro-abaco
  ['add', [3, 4], [7]],
  ['add', [3, 3], [6]],
  ['add', [999995, 7], [1000002]],
  ['add', [777, 1199, 6962, 5443], [1976, 8938, 14381]],
  ['div', [1225, 35], [41225, 40025, 30025, 30325, 30175, 35175, 35025, 35000]],
  ['sub', [9, 7], [2]],
  ['sub', [1000006, 7], [999999]],
  // Totton Heffelfinger
  ['add', [89, 560], [589, 649]],
  ['sub', [146, 57], [96, 89]],
  // ZahakJ/abax
  ['mul', [3, 365], [900, 1080, 1095]],
  // chiamonline.com
  ['sub', [12, 6], [6]],
  // edurev.in
  ['div', [951, 3], [30051, 31021]],
  // funabacus.blogspot.com
  ['add', [3, 7], [10]],
  ['add', [9, 7], [16]],
  ['add', [45, 27], [65, 72]],
  ['div', [8, 2], [400]],
  ['sub', [10, 7], [3]],
  ['sub', [16, 7], [9]],
  ['sub', [83, 49], [43, 34]],
  // inasoro.com
  ['div', [153, 17], [9000]],
  ['mul', [3, 45], [120, 135]],
  // rightlobemath.com
  ['sub', [64, 19], [54, 45]],
  ['sub', [12, 7], [5]],
  // sorobanexam.org
  ['div', [945, 5], [10445, 18045, 18900]],
])(
  '%s %j ends steps on the published values %j',
  (operation, operands, expected) => {
    const values = solveProblem(createProblem(operation, operands)).map(
      step => step.targetValue,
    );
    expect(values.filter(value => expected.includes(value))).toEqual(expected);
  },
);

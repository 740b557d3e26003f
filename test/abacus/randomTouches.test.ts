import fc from 'fast-check';
import { createAbacusController } from '../../src/components/abacus/abacusController';
import {
  createColumnState,
  createSnapshot,
  reduceColumn,
} from '../../src/domain/abacus/columnState';
import { getDigit } from '../../src/domain/abacus/digits';
import { createGeometry } from '../../src/domain/abacus/geometry';

const SEQUENCE_COUNT = 10000;
// Few columns, so that fingers often meet on one.
const COLUMN_INDEXES = [0, 1, 2];
const geometry = createGeometry(378, 310, 9);

const touchStep = fc.record({
  type: fc.constantFrom(
    ...['dragStart', 'dragStart', 'dragMove', 'dragMove', 'dragRelease'],
    ...['dragCancel', 'pressStart', 'pressTap', 'pressEnd'],
  ),
  columnIndex: fc.constantFrom(...COLUMN_INDEXES),
  beadIndex: fc.nat(4),
  absoluteY: fc.integer({ min: -120, max: 120 }),
  localY: fc.nat(70),
  togglesImmediately: fc.boolean(),
});
const sequence = fc.array(
  fc.oneof(
    { arbitrary: touchStep, weight: 16 },
    { arbitrary: fc.constant({ type: 'deliverToJs' }), weight: 3 },
    { arbitrary: fc.constant({ type: 'deliverToUi' }), weight: 2 },
    {
      arbitrary: fc.record({ type: fc.constant('set'), value: fc.nat(999) }),
      weight: 1,
    },
  ),
  { maxLength: 60, size: 'max' },
);

/** Runs the columns and the controller with a delayed queue in each direction. */
function simulateSteps(steps) {
  const controller = createAbacusController(0);
  let columns = COLUMN_INDEXES.map(() => createColumnState(0));
  let revision = 0;
  const reports = [];
  const resets = [];
  const frames = [];
  controller.subscribeToReset(0, reset => resets.push(reset));

  function applyStep(step) {
    if (step.type === 'set') {
      controller.setValue(step.value);
    } else if (step.type === 'deliverToJs') {
      reports.splice(0).forEach(controller.reportColumn);
    } else if (step.type === 'deliverToUi') {
      for (const reset of resets.splice(0)) {
        revision = reset.revision;
        columns = COLUMN_INDEXES.map(columnIndex =>
          createColumnState(getDigit(reset.value, columnIndex)),
        );
      }
    } else {
      const { columnIndex } = step;
      const column = reduceColumn(columns[columnIndex], step, geometry);
      const isTouched = createSnapshot(column, geometry).isTouched;
      columns[columnIndex] = column;
      reports.push({ columnIndex, revision, digit: column.digit, isTouched });
      frames.push(createSnapshot(column, geometry).offsets);
    }
  }

  steps.forEach(applyStep);
  columns.forEach(({ drags }, columnIndex) =>
    drags.forEach(({ beadIndex }) =>
      applyStep({ type: 'dragRelease', columnIndex, beadIndex, absoluteY: 0 }),
    ),
  );
  applyStep({ type: 'deliverToUi' });
  applyStep({ type: 'deliverToJs' });
  const restOffsets = columns.map(
    column => createSnapshot(column, geometry).offsets,
  );
  return { frames, restOffsets, value: controller.getValue() };
}

function isLegal([heavenOffset, ...earthOffsets]) {
  return (
    [heavenOffset, ...earthOffsets].every(
      offset => offset >= 0 && offset <= 1,
    ) &&
    earthOffsets.every(
      (offset, index) => offset >= (earthOffsets[index - 1] ?? 0),
    )
  );
}

function readValue(restOffsets) {
  return restOffsets.reduce((sum, [heavenOffset, ...earthOffsets], index) => {
    const earthCount = earthOffsets.filter(offset => offset === 0).length;
    return sum + (5 * heavenOffset + earthCount) * 10 ** index;
  }, 0);
}

function assertForAllSequences(predicate) {
  fc.assert(
    fc.property(sequence, steps => predicate(simulateSteps(steps))),
    { numRuns: SEQUENCE_COUNT },
  );
}

test('beads never overlap or leave their deck', () => {
  assertForAllSequences(({ frames }) => frames.every(isLegal));
});

test('no bead rests between positions once every finger is lifted', () => {
  assertForAllSequences(({ restOffsets }) =>
    restOffsets.flat().every(Number.isInteger),
  );
});

test('the value equals the beads once every message is delivered', () => {
  assertForAllSequences(
    ({ restOffsets, value }) => readValue(restOffsets) === value,
  );
});

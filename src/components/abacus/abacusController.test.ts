import { createAbacusController } from './abacusController';

function createReport(changes) {
  return {
    columnIndex: 0,
    revision: 0,
    digit: 0,
    isTouched: false,
    ...changes,
  };
}

test('reports of two columns combine into one value', () => {
  const controller = createAbacusController(0);
  controller.reportColumn(createReport({ columnIndex: 0, digit: 3 }));
  controller.reportColumn(createReport({ columnIndex: 1, digit: 5 }));
  expect(controller.getValue()).toBe(53);
});

test('a report from before a reset is ignored', () => {
  const controller = createAbacusController(7);
  controller.setValue(0);
  controller.reportColumn(createReport({ digit: 8 }));
  expect(controller.getValue()).toBe(0);
});

test('input stays touched until the last finger is lifted', () => {
  const controller = createAbacusController(0);
  const listener = jest.fn();
  controller.subscribeToInput(listener);
  controller.reportColumn(createReport({ columnIndex: 1, isTouched: true }));
  controller.reportColumn(createReport({ columnIndex: 0, digit: 1 }));
  expect(listener).toHaveBeenLastCalledWith({ value: 1, isTouched: true });
});

test('a touch that moves no bead is not reported as a change', () => {
  const controller = createAbacusController(3);
  const listener = jest.fn();
  controller.subscribeToChange(listener);
  controller.reportColumn(createReport({ digit: 3, isTouched: true }));
  expect(listener).not.toHaveBeenCalled();
});

test('setValue is not reported as input', () => {
  const controller = createAbacusController(0);
  const listener = jest.fn();
  controller.subscribeToInput(listener);
  controller.setValue(12);
  expect(listener).not.toHaveBeenCalled();
});

test('a column that subscribes late receives the reset that it missed', () => {
  const controller = createAbacusController(0);
  const listener = jest.fn();
  controller.setValue(12);
  controller.subscribeToReset(0, listener);
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ value: 12 }));
});

test('cancelling the touches reports that no finger is down', () => {
  const controller = createAbacusController(0);
  const listener = jest.fn();
  controller.reportColumn(createReport({ digit: 3, isTouched: true }));
  controller.subscribeToInput(listener);
  controller.cancelTouches();
  expect(listener).toHaveBeenCalledWith({ value: 3, isTouched: false });
});

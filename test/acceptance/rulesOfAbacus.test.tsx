import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setFreeformValue } from '../../src/store/freeformSlice';
import { chooseOptions, openCard, readText, renderApp } from '../support/app';
import { readBeads, tapBead, touchBead } from '../support/beads';
import { adjustBeads } from '../support/device';

test('Column value: each column is worth 5 × heaven + earth, times its power of ten', async () => {
  await renderApp();
  await openCard('freeform');

  await tapBead('bead-3-heaven');
  await tapBead('bead-3-earth-1');
  await tapBead('bead-1-earth-3');
  await tapBead('bead-0-heaven');

  expect(readText('abacus-value')).toBe('7,045');
});

test('Capacity: 9 columns hold at most 999,999,999', async () => {
  await renderApp();
  await openCard('freeform');

  await adjustBeads(999999999);
  // Increments every column once more.
  await adjustBeads(111111111);

  expect(readText('abacus-value')).toBe('999,999,999');
});

test('Multi-touch: fingers act independently and push the beads above theirs', async () => {
  await renderApp();
  await openCard('freeform');
  const earthFinger = await touchBead('bead-0-earth-2');
  const heavenFinger = await touchBead('bead-2-heaven');

  await earthFinger.moveBy(-30);
  await heavenFinger.moveBy(30);
  await heavenFinger.lift();
  await earthFinger.lift();

  expect(readBeads()).toBe(503);
});

test('Column change: in Freeform it clears the abacus', async () => {
  await renderApp({ actions: [setFreeformValue(53)] });
  await openCard('freeform');

  await chooseOptions('7 columns');

  expect(readText('abacus-value')).toBe('0');
});

test('Offline: no source file uses a network API', () => {
  const sourceDirectory = join(__dirname, '../../src');
  const networkPattern =
    /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|openURL)\(|\buri:/;
  const filePaths = readdirSync(sourceDirectory, { recursive: true }).filter(
    filePath => /(?<!\.test)\.tsx?$/.test(filePath),
  );

  const networkFilePaths = filePaths.filter(filePath =>
    networkPattern.test(readFileSync(join(sourceDirectory, filePath), 'utf8')),
  );

  expect(filePaths).toContain('App.tsx');
  expect(networkFilePaths).toEqual([]);
});

import path from 'node:path';
import { parseArgs } from 'node:util';
import { chooseOptions, openTab } from '../../e2e/support/app';
import {
  type Device,
  openDevicePage,
  type Preview,
  runWithPreview,
} from '../previewBrowser';
import { GENERAL_SCENES } from './generalScenes';
import { LESSON_SCENES } from './lessonScenes';
import type { Scene } from './scene';
import { SESSION_SCENES } from './sessionScenes';

const DEVICES: Record<string, Device> = {
  '320x568': { width: 320, height: 568, insets: { top: 20 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  '844x390': {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  '1180x820': { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};
const SCENES = [...GENERAL_SCENES, ...SESSION_SCENES, ...LESSON_SCENES];
const WORKER_COUNT = 3;
const SETTLE_DELAY_MS = 450;

const { values: options } = parseArgs({
  options: {
    scenes: { type: 'string', default: '' },
    sizes: { type: 'string', default: Object.keys(DEVICES).join() },
    themes: { type: 'string', default: 'Boxwood,Night' },
    'font-scale': { type: 'string', default: '1' },
    output: { type: 'string', default: 'build/screenshots' },
  },
});

type Job = { scene: Scene; size: string; theme: string };

async function captureScene(preview: Preview, { scene, size, theme }: Job) {
  const device = DEVICES[size];
  if (!device) {
    throw new RangeError(`size must be one of ${Object.keys(DEVICES)}`);
  }
  const { page } = await openDevicePage(preview, device, 2);
  await page.clock.install();
  await page.goto('/');
  await openTab(page, 'settings');
  await chooseOptions(page, theme);
  await page.goto(
    `/?seed=12&fontScale=${options['font-scale']}&${scene.query ?? ''}`,
  );
  await scene.run(page, async (stateName, delayMs = SETTLE_DELAY_MS) => {
    await page.waitForTimeout(delayMs);
    const fileName = `${scene.name}-${stateName}.png`;
    await page.screenshot({
      path: path.join(options.output, `${size}-${theme}`, fileName),
    });
  });
  await page.close();
}

const jobs = SCENES.filter(({ name }) =>
  new RegExp(options.scenes).test(name),
).flatMap(scene =>
  options.sizes
    .split(',')
    .flatMap(size =>
      options.themes.split(',').map(theme => ({ scene, size, theme })),
    ),
);

async function runWorker(preview: Preview) {
  for (let job = jobs.shift(); job; job = jobs.shift()) {
    try {
      await captureScene(preview, job);
    } catch (error) {
      console.error(`${job.scene.name} failed at ${job.size}: ${error}`);
      process.exitCode = 1;
    }
  }
}

runWithPreview(async preview => {
  await Promise.all(
    Array.from({ length: WORKER_COUNT }, () => runWorker(preview)),
  );
  console.log(`Wrote the screenshots to ${options.output}`);
});

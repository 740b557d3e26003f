import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from './findChromium';

const SOURCE_PATH = 'assets/icon/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Pachi/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ADAPTIVE_LAYERS = ['background', 'foreground', 'monochrome'];
const ADAPTIVE_SIZE_DP = 108;
const LEGACY_SIZE_DP = 48;
const LAUNCH_LOGO_SIZE_DP = 288;

type Variant = {
  /** The ids of the SVG's top-level groups to show. */
  layers: string[];
  /** The side of the centered square to render, in SVG units. */
  viewSize: number;
  clipPath?: string;
};

type Output = Variant & { path: string; sizePx: number };

const storeIcon = { layers: ['background', 'foreground'], viewSize: 76 };
const legacyIcon = {
  ...storeIcon,
  viewSize: 82,
  clipPath: 'inset(4% round 22%)',
};
const launchLogo = { layers: ['foreground'], viewSize: 144 };

function listAndroidOutputs(density: string, scale: number): Output[] {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  return [
    ...ADAPTIVE_LAYERS.map(layer => ({
      layers: [layer],
      viewSize: ADAPTIVE_SIZE_DP,
      path: `${mipmapDirectory}/ic_launcher_${layer}.png`,
      sizePx: ADAPTIVE_SIZE_DP * scale,
    })),
    {
      ...legacyIcon,
      path: `${mipmapDirectory}/ic_launcher.png`,
      sizePx: LEGACY_SIZE_DP * scale,
    },
    {
      ...launchLogo,
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      sizePx: LAUNCH_LOGO_SIZE_DP * scale,
    },
  ];
}

const outputs: Output[] = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    listAndroidOutputs(density, scale),
  ),
  ...[2, 3].map(scale => ({
    ...launchLogo,
    path: `${IOS_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePx: LAUNCH_LOGO_SIZE_DP * scale,
  })),
  // Xcode derives every other size from this one.
  {
    ...storeIcon,
    path: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
  },
  { ...storeIcon, path: 'assets/icon/play-store.png', sizePx: 512 },
];

/** Chromium omits the alpha channel from an opaque image, as the App Store requires. */
async function renderOutput(page: Page, svg: string, output: Output) {
  const { layers, viewSize, clipPath = 'none', path, sizePx } = output;
  const origin = (ADAPTIVE_SIZE_DP - viewSize) / 2;
  const viewBox = `viewBox="${origin} ${origin} ${viewSize} ${viewSize}"`;
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <style>
      body { margin: 0; }
      svg { display: block; clip-path: ${clipPath}; }
      svg > g { display: none; }
      ${layers.map(layer => `#${layer}`).join(', ')} { display: inline; }
    </style>
    ${svg.replace(/viewBox="[^"]*"/, viewBox)}
  `);
  mkdirSync(dirname(path), { recursive: true });
  await page.screenshot({ path, omitBackground: true });
}

async function generateIcons() {
  const svg = readFileSync(SOURCE_PATH, 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const output of outputs) {
      await renderOutput(page, svg, output);
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${outputs.length} images from ${SOURCE_PATH}`);
}

generateIcons();

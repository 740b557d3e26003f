import { type Browser, chromium } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findChromium } from './findChromium';

export type Device = {
  width: number;
  height: number;
  insets?: { top?: number; bottom?: number; left?: number; right?: number };
};

export type Preview = { browser: Browser; baseURL: string };

/** Calls `run` with Chromium and a served production build of the preview. */
export async function runWithPreview(run: (preview: Preview) => Promise<void>) {
  const vite = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pachi-preview-'));
  const config = {
    configFile: path.join(__dirname, '../dev/vite.config.mts'),
    logLevel: 'error' as const,
    build: { outDir: outputDirectory },
    preview: { port: 0 },
  };
  await vite.build(config);
  const server = await vite.preview(config);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await run({ browser, baseURL: server.resolvedUrls?.local[0] ?? '' });
  } finally {
    await browser.close();
    await server.close();
    await rm(outputDirectory, { recursive: true });
  }
}

/** Opens a touch-enabled page with empty storage. */
export async function openDevicePage(
  { browser, baseURL }: Preview,
  { width, height, insets = {} }: Device,
  deviceScaleFactor = 1,
) {
  const page = await browser.newPage({
    baseURL,
    viewport: { width, height },
    deviceScaleFactor,
    hasTouch: true,
    isMobile: true,
  });
  // tsx wraps named functions in this helper, also inside `page.evaluate`.
  await page.addInitScript('window.__name = target => target');
  const client = await page.context().newCDPSession(page);
  await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return { page, client };
}

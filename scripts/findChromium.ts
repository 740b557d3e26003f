import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

/** Returns the Chromium executable: `CHROMIUM_PATH` if set, or else the first on `PATH`. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) {
      return executablePath;
    }
  }
  throw new Error(
    `No Chromium executable found (tried: ${candidates.join(', ')}). ` +
      'Install Chromium, or set CHROMIUM_PATH to its executable.',
  );
}

import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'];

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function findHermesc(): string {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) {
    throw new Error(`hermesc has no build for ${process.platform}.`);
  }
  return require.resolve(`hermes-compiler/hermesc/${executable}`);
}

function runCommand(executable: string, commandArguments: string[]) {
  execFileSync(executable, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Bundles the app and compiles it to Hermes bytecode, as a release build does. */
export function buildBundle(platform: string) {
  const outputDirectory = join('build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    require.resolve('@react-native-community/cli/build/bin.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  // -output-source-map moves debug information out of the bytecode.
  runCommand(findHermesc(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return { sourceMapPath, bytecodePath };
}

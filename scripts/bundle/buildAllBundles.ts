import { buildBundle, PLATFORMS } from './buildBundle';

for (const platform of PLATFORMS) {
  console.log(`Wrote ${buildBundle(platform).bytecodePath}`);
}

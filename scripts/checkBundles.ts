/** Exports the release bundles, then checks their sizes and that they hold nothing from dev/. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MEBIBYTE = 1024 * 1024;
const MAX_BYTECODE_MIB = 5.5;
const MAX_ASSETS_MIB = 9;
const OUTPUT_DIRECTORY = path.join('dist', 'release');
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|scripts|node_modules\/(tesseract\.js|react-native-web))\//;
/** A string that only dev/createDevServices.ts holds. */
const DEV_MARKER = 'Development server';

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function getTotalSizeMib(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / MEBIBYTE;
}

function reportCheck(description: string, hasPassed: boolean): void {
  console.log(`  ${hasPassed ? 'ok    ' : 'FAILED'} ${description}`);
  if (!hasPassed) {
    process.exitCode = 1;
  }
}

function checkPlatformExport({ bundle, assets }: PlatformExport): void {
  const bytecodeMib = getTotalSizeMib([bundle]);
  const assetsMib = getTotalSizeMib(assets.map((asset) => asset.path));
  const { sources }: { sources: string[] } = JSON.parse(readOutputFile(`${bundle}.map`).toString());
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  reportCheck(
    `bytecode ${bytecodeMib.toFixed(2)} MiB, limit ${MAX_BYTECODE_MIB}`,
    bytecodeMib <= MAX_BYTECODE_MIB,
  );
  reportCheck(
    `assets ${assetsMib.toFixed(2)} MiB, limit ${MAX_ASSETS_MIB}`,
    assetsMib <= MAX_ASSETS_MIB,
  );
  reportCheck('the source map lists /src/App.tsx', sources.includes('/src/App.tsx'));
  reportCheck(`no development sources ${devSources.join(' ')}`, devSources.length === 0);
  reportCheck('no development marker', !readOutputFile(bundle).includes(DEV_MARKER));
}

execFileSync(
  'expo',
  [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: 'inherit',
    env: {
      API_BASE_URL: 'https://api.example.com',
      AI_PROVIDER_NAME: 'Example AI',
      ...process.env,
    },
  },
);

const { fileMetadata }: { fileMetadata: Record<'ios' | 'android', PlatformExport> } = JSON.parse(
  readOutputFile('metadata.json').toString(),
);
for (const platform of ['ios', 'android'] as const) {
  console.log(platform);
  checkPlatformExport(fileMetadata[platform]);
}

// `npm run check:release`: fails if the production server or an exported bundle includes dev code.
import { build } from 'esbuild';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { getProjectDirectory } from './expoCli';

const MAX_BUNDLE_BYTES = 6_000_000;

// Module paths are relative to the repository root.
const DEV_MODULE_PATTERN =
  /^\/?(dev\/|(server|mobile)\/test\/|node_modules\/(react-native-web|smtp-server)\/)/;

const mobileDirectory = getProjectDirectory('mobile');
const rootDirectory = join(mobileDirectory, '..');

function checkModules(name: string, entryPath: string, modulePaths: string[]): void {
  if (!modulePaths.includes(entryPath)) {
    throw new Error(`${name}: the module list must include ${entryPath}`);
  }
  const devModulePaths = modulePaths.filter((path) => DEV_MODULE_PATTERN.test(path));
  if (devModulePaths.length > 0) {
    throw new Error(`${name} includes dev modules: ${devModulePaths.join(', ')}`);
  }
  console.log(`${name}: ${modulePaths.length} modules, none from dev/`);
}

async function checkServer(): Promise<void> {
  const cliDirectory = join(rootDirectory, 'server/src/cli');
  const cliFileNames = (await readdir(cliDirectory)).filter((name) => !name.endsWith('.test.ts'));
  const { metafile } = await build({
    absWorkingDir: rootDirectory,
    entryPoints: ['server/src/main.ts', ...cliFileNames.map((name) => join(cliDirectory, name))],
    bundle: true,
    platform: 'node',
    format: 'esm',
    metafile: true,
    write: false,
    outdir: 'dist',
    logLevel: 'error',
  });
  checkModules('server', 'server/src/main.ts', Object.keys(metafile.inputs));
}

async function checkBundle(platform: 'ios' | 'android'): Promise<void> {
  const directory = join(mobileDirectory, 'dist/_expo/static/js', platform);
  const bundleName = (await readdir(directory)).find((name) => !name.endsWith('.map'));
  if (!bundleName) throw new Error(`${directory} has no bundle; run npm run export:mobile`);

  const bundlePath = join(directory, bundleName);
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  checkModules(platform, '/mobile/index.ts', sourceMap.sources);

  const { size } = await stat(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes`);
}

await checkServer();
await checkBundle('ios');
await checkBundle('android');

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** `mobile` has the production entry point, and `dev` the one with stand-ins. */
type ExpoProject = 'mobile' | 'dev';

// Expo otherwise contacts its own services and opens a browser.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function getProjectDirectory(project: ExpoProject): string {
  return fileURLToPath(new URL(`../../${project}`, import.meta.url));
}

export function spawnExpo(
  project: ExpoProject,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: getProjectDirectory(project),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Bundles `project` into its `dist` directory. */
export async function exportProject(
  project: ExpoProject,
  args: string[],
  environment?: NodeJS.ProcessEnv,
): Promise<void> {
  const child = spawnExpo(project, ['export', ...args], environment);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`expo export exited with code ${child.exitCode}`);
}

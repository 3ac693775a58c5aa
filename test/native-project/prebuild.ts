import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const ROOT = resolve(import.meta.dirname, '../..');
const INPUTS = [
  'app.json',
  'package.json',
  'react-native.config.js',
  'assets',
  'locales',
  'plugins',
];
const fromApp = createRequire(join(ROOT, 'app/package.json'));

export const { XML } = fromApp('expo/config-plugins');

/** Generates both native projects in a copy of the app. It needs no SDK and no network. */
export async function prebuild() {
  // Inside the repository, so that the copy finds the same node_modules.
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  const folder = await mkdtemp(join(ROOT, '.cache/prebuild-'));
  for (const name of INPUTS)
    await cp(join(ROOT, 'app', name), join(folder, name), { recursive: true });

  async function run(command, ...args) {
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const argv = [fromApp.resolve(`expo/bin/${command}`), ...args];
    return (await promisify(execFile)(process.execPath, argv, { cwd: folder, env })).stdout;
  }
  const linked = async (kind) =>
    JSON.parse(await run('autolinking', kind, '-p', 'android', '--json'));

  await run('cli', 'prebuild', '--no-install');
  const [expo, reactNative] = await Promise.all([linked('resolve'), linked('react-native-config')]);
  return {
    folder,
    androidLibraries: [
      ...expo.modules.flatMap(({ projects = [] }) => projects),
      ...Object.values(reactNative.dependencies).flatMap(
        ({ platforms }) => platforms.android ?? [],
      ),
    ].map(({ sourceDir }) => sourceDir),
    remove: () => rm(folder, { recursive: true }),
  };
}

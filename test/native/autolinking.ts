import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const app = new URL('../../app/', import.meta.url);

/** `resolve` lists Expo's modules, and `react-native-config` the rest. */
export function askAutolinking(command, platform) {
  const tool = createRequire(app).resolve('expo-modules-autolinking/bin/expo-modules-autolinking.js');
  return JSON.parse(execFileSync(process.execPath, [tool, command, '-p', platform, '--json'], { cwd: app }));
}

export const namesIn = (source, pattern) => [...source.matchAll(pattern)].map(([, name]) => name).sort();

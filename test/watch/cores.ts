// How each watch core is built with an open-source compiler, and run behind a line-by-line shell.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const inRepo = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const sourcesIn = (folder, extension) =>
  readdirSync(inRepo(folder), { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => join(inRepo(folder), name));

export const BUILT = inRepo('.cache/watch');

const [swiftPackage, kotlinJar] = [join(BUILT, 'swift'), join(BUILT, 'wrist.jar')];
const gsonJar = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';

const run = (program, ...words) => execFileSync(program, words, { cwd: inRepo(''), stdio: 'inherit' });
const shipped = (extension) => ['app/targets', 'app/modules'].flatMap((folder) => sourcesIn(folder, extension));

export const CORES = {
  swift: {
    command: ['swift', 'run', '--package-path', swiftPackage, '--skip-build'],
    build() {
      run('swiftc', '-parse', ...shipped('.swift'));
      const sources = join(swiftPackage, 'Sources');
      rmSync(sources, { recursive: true, force: true });
      cpSync(inRepo('app/targets/watch/Core'), sources, { recursive: true });
      cpSync(inRepo('test/watch/swift/Wrist.swift'), join(sources, 'Wrist.swift'));
      cpSync(inRepo('test/watch/swift/Package.swift'), join(swiftPackage, 'Package.swift'));
      run('swift', 'build', '--package-path', swiftPackage, '-Xswiftc', '-warnings-as-errors');
    },
  },
  kotlin: {
    command: ['java', '-cp', [kotlinJar, gsonJar].join(delimiter), 'WristKt'],
    build() {
      const wrist = inRepo('test/watch/kotlin/Wrist.kt');
      run('ktlint', '--relative', ...shipped('.kt'), wrist);
      // React Native sets the Kotlin version of the real build.
      const strictly = ['-language-version', '2.1', '-api-version', '2.1', '-Werror'];
      const core = inRepo('app/targets/wear/src/main/java/golf/parlark/wear/core');
      run('kotlinc', core, wrist, ...strictly, '-cp', gsonJar, '-include-runtime', '-d', kotlinJar);
    },
  },
};

// The shells need the platforms' SDKs to compile, so this checks that the names by which they reach our own code exist.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { sourcesIn } from '../watch/cores';
import { askAutolinking, namesIn } from './autolinking';

const sourceOf = (folder, extension) =>
  sourcesIn(`app/${folder}`, extension)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');

const distinct = (source, pattern) => [...new Set(namesIn(source, pattern))];

const [swiftLink, kotlinLink] = ['.swift', '.kt'].map((extension) => sourceOf('modules/watch-link', extension));
const [watchApp, wearApp] = [sourceOf('targets/watch', '.swift'), sourceOf('targets/wear', '.kt')];

test('autolinking finds the watch link on both platforms, and its classes exist', () => {
  const [apple, android] = ['apple', 'android'].map((platform) =>
    askAutolinking('resolve', platform).modules.find(({ packageName }) => packageName === 'watch-link'),
  );
  expect(apple.pods).toMatchObject([{ podName: 'ParlarkWatchLink' }]);
  expect(apple.modules.map((module) => module.class)).toEqual(namesIn(swiftLink, /public class (\w+): Module/g));
  const declared = [/^package (.+)/gm, /class (\w+) : Module\(\)/g].map((part) => namesIn(kotlinLink, part)).join('.');
  expect(android.projects[0].modules.map(({ classifier }) => classifier)).toEqual([declared]);
});

test('the app calls the watch link by the names that both platforms give', () => {
  const caller = sourceOf('src/services/watch', 'Module.ts') + sourceOf('src/services/watch', 'Service.ts');
  for (const native of [swiftLink, kotlinLink]) {
    expect(namesIn(caller, /link\.(?!addListener)(\w+)\(/g)).toEqual(namesIn(native, /AsyncFunction\("(\w+)"/g));
    expect(namesIn(caller, /(?:\.addListener|Module>)\('(\w+)'/g)).toEqual(
      namesIn(native, /\b(?:Name|Events)\("(\w+)"/g),
    );
  }
});

test('each watch and its phone use the same keys, paths and capabilities', () => {
  expect(namesIn(swiftLink, /ApplicationContext\(\["(\w+)"/g)).toEqual(['snapshot']);
  expect(watchApp).toContain('context["snapshot"]');

  const [phone, wear] = [
    kotlinLink + sourceOf('modules/watch-link', '.xml'),
    wearApp + sourceOf('targets/wear', '.xml'),
  ];
  const shared = /(\/parlark\/\w+|parlark_\w+)/g;
  expect(distinct(phone, shared)).toHaveLength(4);
  expect(distinct(wear, shared)).toEqual(distinct(phone, shared));
});

test.each([
  ['SwiftUI', watchApp, sourceOf('targets/watch/Core', '.swift')],
  ['Compose', wearApp, sourceOf('targets/wear/src/main/java/golf/parlark/wear/core', '.kt')],
])('the %s shell uses only members that its core declares', (_shell, whole, core) => {
  const declared = distinct(core, /\b(?:func|fun|var|val|let) (?:\w+\.)?(\w+)/g);
  const used = distinct(whole, /\b(?:caddie|courier|face|yardages|course|club)\.(?!copy\b)(\w+)/g);
  expect(used).toContain('markShot');
  expect(used.filter((name) => !declared.includes(name))).toEqual([]);
});

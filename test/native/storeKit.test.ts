// The Swift needs Apple's SDK to compile, so this checks only that it is linked and that both sides use the same names.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { app, askAutolinking, namesIn } from './autolinking';

const read = (path) => readFileSync(new URL(path, app), 'utf8');

const swift = read('modules/store-kit/ios/ParlarkStoreModule.swift');

test('autolinking finds the StoreKit module, and its class exists', () => {
  const { modules } = askAutolinking('resolve', 'apple');
  const linked = modules.find(({ packageName }) => packageName === 'store-kit');
  expect(linked.pods).toMatchObject([{ podName: 'ParlarkStore' }]);
  expect(linked.modules.map((module) => module.class)).toEqual(namesIn(swift, /public class (\w+): Module/g));
});

test('the app calls the module by the names that the Swift gives', () => {
  const caller = read('src/services/billing/storeKit.ts') + read('src/services/billing/billingService.ts');
  expect(namesIn(caller, /storeKit\.(?!addListener)(\w+)\(/g)).toEqual(namesIn(swift, /AsyncFunction\("(\w+)"/g));
  expect(namesIn(caller, /(?:\.addListener|Module>)\('(\w+)'/g)).toEqual(namesIn(swift, /\b(?:Name|Events)\("(\w+)"/g));
});

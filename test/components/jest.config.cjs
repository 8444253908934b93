const path = require('node:path');

const here = (file) => path.join(__dirname, file);
const rootDir = here('..');

/** Libraries that ship only as ES modules, which Jest must transform. */
const ES_MODULES = 'd3-|internmap|uqr|uuid|fflate';

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [scripts, [babelJest, options]] = Object.entries(preset.transform).find(([, use]) => use[0] === 'babel-jest');
  const plugins = ['@babel/plugin-transform-dynamic-import', 'react-native-paper/babel'];
  const babel = { ...options, presets: ['babel-preset-expo'], plugins };
  return {
    preset: `jest-expo/${platform}`,
    rootDir,
    testMatch: ['<rootDir>/components/*.test.tsx'],
    transform: { [scripts]: [babelJest, babel] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', here('nativeModules.ts')],
  };
}

module.exports = {
  rootDir,
  testTimeout: 240_000,
  globalSetup: here('startServer.cjs'),
  globalTeardown: here('stopServer.cjs'),
  projects: ['ios', 'android'].map(projectFor),
};

const { createMetroConfig } = require('./scripts/createMetroConfig.cjs');

module.exports = createMetroConfig(__dirname);

const { createMetroConfig } = require('../app/scripts/createMetroConfig.cjs');

module.exports = createMetroConfig(__dirname);

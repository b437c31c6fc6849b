const { transformSync } = require('esbuild');

/** A Jest transformer that only converts an ES module, in a fraction of Babel's time. */
module.exports = { process: (source) => ({ code: transformSync(source, { format: 'cjs' }).code }) };

const { configureGlobal } = require('fast-check');

configureGlobal({ seed: 20270112, numRuns: 100 });

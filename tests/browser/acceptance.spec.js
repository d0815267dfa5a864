const { CHECKS } = require('../support/acceptance');
const { expect, test } = require('../support/browser');

for (const [name, check] of Object.entries(CHECKS)) test(`Acceptance check ${name}`, ({ app }) => check(app, expect));

// Metro reads Babel's settings from its own root.
module.exports = require('../../babel.config');

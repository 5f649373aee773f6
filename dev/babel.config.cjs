// The preview compiles the app as the phone build does.
module.exports = require('../mobile/babel.config.cjs');

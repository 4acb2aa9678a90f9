// The omitted keys hold paths that are relative to the root project, and only native builds use them.
const {plugins, icon, ios, android, ...expo} = require('../app.json').expo;

module.exports = {...expo, platforms: [...expo.platforms, 'web']};

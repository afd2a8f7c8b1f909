const { expo } = require('../app.json');

// The production configuration plus the web platform. Asset paths are relative to the project
// root, which is one directory deeper here.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...config, platforms: ['ios', 'android', 'web'], web: { output: 'single' } };

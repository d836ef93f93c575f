const path = require('node:path');
const { createMetroConfig } = require('../plugins/createMetroConfig');

// Expo watches only workspaces by default, and the app itself is the repository root.
module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };

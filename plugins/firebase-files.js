/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.dirname(__dirname);

/** Returns the paths of the two Firebase service files, or null for a build without Firebase. */
exports.findFirebaseFiles = function findFirebaseFiles() {
  const androidPath = process.env.GOOGLE_SERVICES_JSON;
  const iosPath = process.env.GOOGLE_SERVICE_INFO_PLIST;
  const files = {
    android: path.resolve(PROJECT_ROOT, androidPath || 'google-services.json'),
    ios: path.resolve(PROJECT_ROOT, iosPath || 'GoogleService-Info.plist'),
  };
  const missingPaths = Object.values(files).filter((filePath) => !existsSync(filePath));
  if (missingPaths.length === 0) return files;
  if (missingPaths.length === 2 && !androidPath && !iosPath) return null;
  throw new Error(`Firebase requires both service files. Missing: ${missingPaths.join(', ')}`);
};

/** Fails if a production bundle in the given export directory holds development or test code. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const exportDirectory = process.argv[2];

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(exportDirectory, fileName), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  assert(sources.includes('/app/app.tsx'), `The ${platform} source map does not list /app/app.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|testing|e2e)\//.test(source)),
    [],
  );
  console.log(`${platform}: none of ${sources.length} bundled modules is development code`);
}

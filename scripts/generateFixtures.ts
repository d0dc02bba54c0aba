// Writes the fixtures that hold the Swift port equal to the TypeScript.
// Usage: npm run generate:fixtures
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createFixtureFiles, FIXTURE_DIRECTORY } from './fixtures/fixtureFiles';

for (const [relativePath, text] of Object.entries(createFixtureFiles())) {
  const filePath = path.join(FIXTURE_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}

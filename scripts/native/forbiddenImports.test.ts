/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findForbiddenImports } from './forbiddenImports';

let projectRoot: string;

beforeEach(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'turnline-imports-'));
  mkdirSync(join(projectRoot, 'dev'));
  writeFileSync(join(projectRoot, 'dev/fake.ts'), 'console.log(1);');
  writeFileSync(join(projectRoot, 'index.ts'), "import './screen';");
});
afterEach(() => rmSync(projectRoot, { recursive: true }));

test.each([
  ['./dev/fake', 'dev/fake.ts'],
  ['expo-constants', 'expo-constants'],
  ['clsx/lite', 'clsx/lite'],
])('reports an import of %s below the entry', (specifier, path) => {
  writeFileSync(join(projectRoot, 'screen.ts'), `import '${specifier}';`);
  expect(findForbiddenImports(projectRoot)).toEqual([
    `screen.ts imports ${path}, which a release must not use.`,
  ]);
});

test('accepts a package that is not excluded', () => {
  writeFileSync(join(projectRoot, 'screen.ts'), "import 'expo-crypto';");
  expect(findForbiddenImports(projectRoot)).toEqual([]);
});

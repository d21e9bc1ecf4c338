// Usage: node scripts/checkReleaseBundle.js SOURCE_MAP_PATH
// Fails when the bundle has a project file from outside src/, such as a fake.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const ALLOWED_ROOTS = [
  'index.js',
  'app.json',
  'src',
  'node_modules',
  '__prelude__',
];

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const sourcePaths = sources.map(source => path.relative('.', source));
const unexpectedPaths = sourcePaths.filter(
  sourcePath => !ALLOWED_ROOTS.includes(sourcePath.split(path.sep)[0]),
);

if (!sourcePaths.includes('index.js')) {
  console.error('The source map does not list index.js.');
  process.exit(1);
}
if (unexpectedPaths.length > 0) {
  console.error(
    `The release bundle must not contain:\n${unexpectedPaths.join('\n')}`,
  );
  process.exit(1);
}
console.log(
  `The release bundle has ${sourcePaths.length} modules and no development code.`,
);

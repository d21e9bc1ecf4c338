// Usage: node scripts/checkNativeModules.js [projectDirectory]
// The modules have no codegen spec, so no compiler compares JavaScript with Kotlin.
const { findProblems } = require('./nativeModules/findProblems');
const { readProject } = require('./nativeModules/readProject');

const project = readProject(process.argv[2] ?? '.');
const problems = findProblems(project);

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`Checked ${project.calls.length} native method calls.`);
}

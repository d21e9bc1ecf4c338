const fs = require('node:fs');
const path = require('node:path');
const { parseAdapter } = require('./parseAdapter');
const { parseKotlin } = require('./parseKotlin');

const COMPONENT_NAME =
  /<(?:application|activity|service|receiver|provider)\s[^>]*?android:name="([^"]+)"/g;

function readFile(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

function readSources(directory, extension) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => readFile(directory, fileName));
}

function readGradleModule(directory) {
  const buildScript = readFile(directory, 'build.gradle');
  const [, namespace] = buildScript.match(/namespace\s*=?\s*["'](.+)["']/);
  const manifest = readFile(directory, 'src/main/AndroidManifest.xml');
  const kotlinSources = readSources(path.join(directory, 'src/main'), '.kt');
  return {
    kotlinFiles: kotlinSources.map(parseKotlin),
    manifestClassNames: [...manifest.matchAll(COMPONENT_NAME)]
      .map(([, name]) => (name.startsWith('.') ? namespace + name : name))
      .filter(name => name.startsWith(`${namespace}.`)),
  };
}

/** Returns the adapters' native calls and the parsed phone and watch Gradle modules. */
function readProject(directory) {
  const adapters = readSources(path.join(directory, 'src/adapters'), '.js');
  return {
    calls: adapters.flatMap(parseAdapter),
    app: readGradleModule(path.join(directory, 'android/app')),
    wear: readGradleModule(path.join(directory, 'android/wear')),
  };
}

module.exports = { readProject };

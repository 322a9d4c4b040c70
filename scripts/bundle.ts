import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { REACT_NATIVE_CLI_PATH, runNodeScript } from './native/runNodeScript';

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_MEGABYTES = 8;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|server)[\\/]/;
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin'}/hermesc`;
const HERMESC_RELEASE_FLAGS = ['-emit-binary', '-O', '-output-source-map', '-w'];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const modulePaths = buildBundle(platform, bundlePath);
  const developmentPaths = modulePaths.filter(path => DEVELOPMENT_PATH_PATTERN.test(path));
  assert(developmentPaths.length === 0, `The ${platform} bundle contains ${developmentPaths.join(', ')}.`);

  const megabytes = statSync(compileBytecode(bundlePath)).size / 1e6;
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes.toFixed(2)} MB of bytecode`);
  assert(megabytes <= MAX_BYTECODE_MEGABYTES, `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB.`);
}

/** Uses the options of a release build. Returns the paths of the bundled modules, relative to the project root. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runNodeScript(REACT_NATIVE_CLI_PATH, [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexSourceMap;
  return sections.flatMap(section => section.map.sources).map(path => relative('.', path));
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [...HERMESC_RELEASE_FLAGS, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return bytecodePath;
}

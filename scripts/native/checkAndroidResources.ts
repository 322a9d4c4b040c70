import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { findFiles } from './findFiles';

// Each pattern captures a resource's type, then its name.
const FILE_RESOURCE_PATTERN = /res\/([a-z]+)[^/]*\/(\w+)\./g;
const DEFINITION_PATTERNS = [/<(\w+) name="(\w+)"/g, /@\+(id)\/(\w+)/g];
// Excludes the platform's resources (android.R) and AppCompat's (abc_).
const REFERENCE_PATTERNS = [/(?<![\w.])R\.(\w+)\.(\w+)/g, /@(\w+)\/(?!abc_)(\w+)/g];

/** Every resource that Kotlin or XML refers to is defined. */
export function checkAndroidResources(): void {
  const paths = findFiles(['android/app/src/main'], /\.(kt|xml|png)$/);
  const sources = paths.filter(path => !path.endsWith('.png')).map(path => readFileSync(path, 'utf8'));
  const definedResources = new Set([
    ...matchResources(paths, [FILE_RESOURCE_PATTERN]),
    ...matchResources(sources, DEFINITION_PATTERNS),
  ]);
  for (const resource of matchResources(sources, REFERENCE_PATTERNS)) {
    assert(definedResources.has(resource), `The Android resource ${resource} is not defined.`);
  }
}

function matchResources(texts: string[], patterns: RegExp[]): string[] {
  return patterns
    .flatMap(pattern => [...texts.join('\n').matchAll(pattern)])
    .map(([, type, name]) => `${type}/${name}`);
}

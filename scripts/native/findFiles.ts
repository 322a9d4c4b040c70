import { readdirSync } from 'node:fs';

/** Returns the sorted paths of the files and directories under `directories` that match `pathPattern`. */
export function findFiles(directories: string[], pathPattern: RegExp): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(directory, { encoding: 'utf8', recursive: true }).map(path => `${directory}/${path}`),
    )
    .filter(path => pathPattern.test(path))
    .sort();
}

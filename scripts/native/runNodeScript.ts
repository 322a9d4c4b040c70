import { execFileSync } from 'node:child_process';

export const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';

/** Returns the script's standard output. Throws, with its output attached, when it exits with an error. */
export function runNodeScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], { encoding: 'utf8', stdio: 'pipe' });
}

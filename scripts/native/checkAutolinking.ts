import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { REACT_NATIVE_CLI_PATH, runNodeScript } from './runNodeScript';

interface CliConfig {
  dependencies: Record<string, { platforms: { ios: object | null; android: object | null } }>;
}

/** Every library with native code is linked on both platforms, except that ML Kit is not linked on iOS. */
export function checkAutolinking(): void {
  const config = JSON.parse(runNodeScript(REACT_NATIVE_CLI_PATH, ['config'])) as CliConfig;
  for (const name of Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`))) {
    const platforms = config.dependencies[name]?.platforms;
    assert.deepEqual(
      { name, android: Boolean(platforms?.android), ios: Boolean(platforms?.ios) },
      { name, android: true, ios: !name.startsWith('@react-native-ml-kit/') },
    );
  }
}

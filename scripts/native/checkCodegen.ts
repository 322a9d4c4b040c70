import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import { codegenConfig } from '../../package.json';
import { findFiles } from './findFiles';
import { runNodeScript } from './runNodeScript';

const OUTPUT_DIRECTORY = 'build/codegen';
const IOS_MODULE_DIRECTORY = 'ios/TravelSurvivalKit/Modules';
const ANDROID_MODULE_DIRECTORY = 'android/app/src/main/java/com/travelsurvivalkit/modules';

/** Codegen succeeds, and each of our TurboModules implements every method of its generated spec. */
export function checkCodegen(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ]);
  for (const [moduleName, className] of Object.entries(codegenConfig.ios.modulesProvider)) {
    checkIosModule(`Native${moduleName}Spec`, className);
    if (!moduleName.endsWith('IOS')) {
      checkAndroidModule(`Native${moduleName}Spec`, className);
    }
  }
}

function checkIosModule(specName: string, className: string): void {
  const header = readSource(OUTPUT_DIRECTORY, `${codegenConfig.name}/${codegenConfig.name}.h`);
  const signatures = new RegExp(`@protocol ${specName} .*?@end`).exec(header)?.[0].match(/- \([^;]+/g);
  assert(signatures, `Codegen wrote no protocol ${specName}.`);
  const source = readSource(IOS_MODULE_DIRECTORY, `${className}.mm`);
  for (const signature of signatures) {
    assert(source.includes(`${signature} {`), `${className}.mm does not implement ${signature}.`);
  }
}

function checkAndroidModule(specName: string, className: string): void {
  const methodNames = readSource(OUTPUT_DIRECTORY, `${specName}.java`).match(/(?<=public abstract \w+ )\w+(?=\()/g);
  assert(methodNames, `Codegen wrote no method in ${specName}.java.`);
  const source = readSource(ANDROID_MODULE_DIRECTORY, `${className}.kt`);
  for (const methodName of methodNames) {
    assert(source.includes(`override fun ${methodName}(`), `${className}.kt does not implement ${methodName}.`);
  }
  const packageSource = readSource(ANDROID_MODULE_DIRECTORY, 'AppModulesPackage.kt');
  assert(packageSource.includes(`${specName}.NAME to ::${className}`), `AppModulesPackage.kt lacks ${className}.`);
}

/** Reads the file under `directory` whose path ends in `pathSuffix`, with each run of whitespace as one space. */
function readSource(directory: string, pathSuffix: string): string {
  const [path] = findFiles([directory], new RegExp(`/${pathSuffix}$`));
  assert(path, `${directory} has no ${pathSuffix}.`);
  return readFileSync(path, 'utf8').replace(/\s+/g, ' ');
}

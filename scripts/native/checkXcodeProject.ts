import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
  type PBXBuildFile,
} from '@bacons/xcode';
import { version } from '../../package.json';
import { findFiles } from './findFiles';

/** Each target builds exactly the sources, assets and fonts that belong to it, and the app embeds the widget. */
export function checkXcodeProject(): void {
  const project = XcodeProject.open(resolve('ios/TravelSurvivalKit.xcodeproj/project.pbxproj'));
  const [app, widget] = project.rootObject.props.targets;
  assert(PBXNativeTarget.is(app) && PBXNativeTarget.is(widget), 'Expected an app target, then a widget target.');
  checkTarget(app, 'ios/TravelSurvivalKit');
  checkTarget(widget, 'ios/TripWidget');
  assert.deepEqual(listDeclaredFonts('ios/TravelSurvivalKit'), findFiles(['assets/fonts'], /\.ttf$/));

  const embeddedFiles = app.getBuildPhase(PBXCopyFilesBuildPhase)?.props.files ?? [];
  const isEmbedded = embeddedFiles.some(file => file.props.fileRef === widget.props.productReference);
  assert(isEmbedded && app.getDependencyForTarget(widget), 'The app target must depend on the widget and embed it.');

  const settings = readFileSync('ios/Project.xcconfig', 'utf8');
  assert(settings.includes(`MARKETING_VERSION = ${version}\n`), `MARKETING_VERSION must be ${version}.`);
}

function checkTarget(target: PBXNativeTarget, directory: string): void {
  const sourcePaths = listPaths(target.getSourcesBuildPhase().props.files);
  assert.deepEqual(sourcePaths, findFiles([directory, 'ios/Shared'], /\.(swift|mm)$/));

  const resourcePaths = listPaths(target.getResourcesBuildPhase().props.files);
  assert.deepEqual(
    resourcePaths.filter(path => !path.endsWith('-OFL.txt')),
    [...listDeclaredFonts(directory), ...findFiles([directory], /\.(xcassets|xcprivacy)$/)],
  );

  for (const path of findFiles([directory], /Contents\.json$/)) {
    const { images = [] } = JSON.parse(readFileSync(path, 'utf8')) as { images?: { filename: string }[] };
    for (const { filename } of images) {
      assert(existsSync(`${dirname(path)}/${filename}`), `${path} names a missing file, ${filename}.`);
    }
  }
}

function listPaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles
    .map(file => file.props.fileRef)
    .filter(fileReference => PBXFileReference.is(fileReference))
    .map(fileReference => relative('.', fileReference.getRealPath()))
    .sort();
}

function listDeclaredFonts(directory: string): string[] {
  const fileNames = readFileSync(`${directory}/Info.plist`, 'utf8').match(/[\w-]+\.ttf/g) ?? [];
  return fileNames.map(fileName => `assets/fonts/${fileName}`).sort();
}

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { findFiles } from './findFiles';

const SOURCE_DIRECTORIES = ['ios/TravelSurvivalKit', 'ios/TripWidget', 'ios/Shared', 'android/app/src'];

/** Every Swift and XML file parses. */
export function checkSyntax(): void {
  registerDynamicLanguage({ swift });
  for (const path of findFiles(SOURCE_DIRECTORIES, /\.swift$/)) {
    assertValidSwift(parse('swift', readFileSync(path, 'utf8')).root(), path);
  }
  const xmlParser = new DOMParser({ onError: onWarningStopParsing });
  for (const path of findFiles(SOURCE_DIRECTORIES, /\.(xml|plist|entitlements|xcprivacy)$/)) {
    assert.doesNotThrow(() => xmlParser.parseFromString(readFileSync(path, 'utf8'), 'text/xml'), path);
  }
}

function assertValidSwift(node: SgNode, path: string): void {
  // The parser recovers from a missing token by inserting an empty node.
  assert(node.kind() !== 'ERROR' && node.text() !== '', `Syntax error at ${path}:${node.range().start.line + 1}.`);
  node.children().forEach(child => assertValidSwift(child, path));
}

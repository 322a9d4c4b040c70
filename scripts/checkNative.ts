import { checkAndroidResources } from './native/checkAndroidResources';
import { checkAutolinking } from './native/checkAutolinking';
import { checkCodegen } from './native/checkCodegen';
import { checkSyntax } from './native/checkSyntax';
import { checkXcodeProject } from './native/checkXcodeProject';
import { runNodeScript } from './native/runNodeScript';

runNodeScript('node_modules/patch-package/index.js', ['--error-on-fail', '--error-on-warn']);
checkAutolinking();
checkCodegen();
checkSyntax();
checkXcodeProject();
checkAndroidResources();
console.log('The native checks passed.');

import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeServices } from './src/adapters/native/createNativeServices';
import { App } from './src/app/App';

function Root() {
  // Built once per root view: Android can start a new activity, with a new launch URL, in a running JavaScript runtime.
  const [services] = useState(createNativeServices);
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);

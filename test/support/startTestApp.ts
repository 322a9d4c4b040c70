import { startApp } from '../../src/app/startApp';
import { createTestServices } from './createTestServices';

const runningApps = [];

afterEach(() => Promise.all(runningApps.splice(0).map(app => app.stopApp())));

/** Starts the stores with no screens. Passing the same `services` again is a restart. */
export async function startTestApp(services = createTestServices()) {
  const app = await startApp(services);
  runningApps.push(app);
  return { ...app.stores, services };
}

import { ContentRepository } from '../database/ContentRepository';
import { createDatabase } from '../database/createDatabase';
import { listPhotoFileNames } from '../database/listPhotoFileNames';
import { migrateUserDatabase } from '../database/migrateUserDatabase';
import type { UserDatabase } from '../database/userSchema';
import type { Services } from '../services/Services';
import { createStores, type Stores } from '../stores/createStores';
import { deleteUnusedPhotos } from '../stores/photoFiles';
import { startReactions } from './startReactions';

export interface RunningApp {
  stores: Stores;
  /** Stops the reactions and subscriptions, and closes both databases. */
  stopApp: () => Promise<void>;
}

export async function startApp(services: Services): Promise<RunningApp> {
  const database: UserDatabase = createDatabase(await services.openDatabase('user.db'));
  let isStopped = false;
  // A load or download that outlives this run must not reopen or delete the file that the next run uses.
  const contentRepository = new ContentRepository({
    openDatabase: fileName => (isStopped ? rejectAccess(fileName) : services.openDatabase(fileName)),
    deleteDatabase: fileName => (isStopped ? rejectAccess(fileName) : services.deleteDatabase(fileName)),
  });

  async function closeDatabases() {
    isStopped = true;
    await Promise.all([database.destroy(), contentRepository.closeDatabase()]);
  }

  try {
    await migrateUserDatabase(database);
    const stores = await createStores(database, contentRepository, services);
    await deleteUnusedPhotos(services.photoStorage, await listPhotoFileNames(database));
    const disposers = [stores.deviceStore.startObserving(), startReactions(stores, services.widgetStorage)];
    return {
      stores,
      async stopApp() {
        disposers.forEach(dispose => dispose());
        await closeDatabases();
      },
    };
  } catch (error) {
    await closeDatabases();
    throw error;
  }
}

function rejectAccess(fileName: string): Promise<never> {
  return Promise.reject(new Error(`${fileName} was accessed after the app stopped.`));
}

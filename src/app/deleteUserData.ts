import type { Services } from '../services/Services';

/** The app must be stopped. Deleting the file erases every table, including any added later. */
export async function deleteUserData(services: Services): Promise<void> {
  const { photoStorage, widgetStorage } = services;
  await services.deleteDatabase('user.db');
  widgetStorage.deleteSnapshot();
  const fileNames = await photoStorage.listFileNames();
  await Promise.all(fileNames.map(fileName => photoStorage.deletePhoto(fileName)));
  await photoStorage.deleteTemporaryImages();
}

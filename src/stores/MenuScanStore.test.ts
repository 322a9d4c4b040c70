import { buildRecognitionResult } from '../../test/support/records';
import { startTestApp } from '../../test/support/startTestApp';

let menuScanStore;
let services;

beforeEach(async () => {
  ({ menuScanStore, services } = await startTestApp());
  services.textRecognizer.recognizeLines.mockResolvedValue(buildRecognitionResult('宫保鸡丁'));
});

it('does not count a photo with no text as a scan', async () => {
  services.textRecognizer.recognizeLines.mockResolvedValue(buildRecognitionResult(' '));

  await menuScanStore.scanPhotos(['file:///blank.jpg']);

  expect(menuScanStore.scans).toEqual([]);
});

it('refuses the 21st page without recognising it', async () => {
  const { failures } = await menuScanStore.scanPhotos(Array(21).fill('file:///menu.jpg'));

  expect(failures).toEqual([{ photoNumber: 21, reason: 'pageLimit' }]);
  expect(services.textRecognizer.recognizeLines).toHaveBeenCalledTimes(20);
});

it('recognises no further photo after it is cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(menuScanStore.scanPhotos(['file:///1.jpg', 'file:///2.jpg'], options)).rejects.toThrow('aborted');

  expect(services.textRecognizer.recognizeLines).toHaveBeenCalledTimes(1);
});

it('saves nothing when it is cancelled while the photo is copied', async () => {
  const controller = new AbortController();
  services.photoStorage.importPhoto.mockImplementation(async () => {
    controller.abort();
    return 'photo.jpg';
  });

  await expect(menuScanStore.scanPhotos(['file:///menu.jpg'], { signal: controller.signal })).rejects.toThrow(
    'aborted',
  );

  expect(menuScanStore.scans).toEqual([]);
});

it('keeps the text when the photo cannot be copied', async () => {
  services.photoStorage.importPhoto.mockRejectedValue(new Error('ENOSPC'));

  const { scanId } = await menuScanStore.scanPhotos(['file:///menu.jpg']);

  expect(menuScanStore.getPages(scanId)).toMatchObject([{ photoFileName: null, lines: [{ text: '宫保鸡丁' }] }]);
});

it('deletes a scan’s pages and photos with it', async () => {
  const { scanId } = await menuScanStore.scanPhotos(['file:///menu.jpg']);

  await menuScanStore.deleteScan(scanId);

  expect(await services.disk.executeSql('user.db', 'select * from menuScanPage')).toEqual([]);
  expect(await services.photoStorage.listFileNames()).toEqual([]);
});

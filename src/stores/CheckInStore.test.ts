import { createTestServices } from '../../test/support/createTestServices';
import { buildCheckIn } from '../../test/support/records';
import { startTestApp } from '../../test/support/startTestApp';

it('refuses a future date', async () => {
  const { checkInStore } = await startTestApp();

  await expect(checkInStore.saveCheckIn('a', buildCheckIn({ date: '2027-01-10' }))).rejects.toThrow('has not come yet');
});

it('accepts China’s date on a phone that is still a day behind', async () => {
  const services = createTestServices();
  services.clock.utcOffsetMinutes = -480;
  const { checkInStore } = await startTestApp(services);

  await checkInStore.saveCheckIn('a', buildCheckIn({ date: '2027-01-09' }));

  expect(checkInStore.checkIns).toHaveLength(1);
});

it('refuses an edit onto a day that the city already has', async () => {
  const { checkInStore } = await startTestApp();
  await checkInStore.saveCheckIn('a', buildCheckIn());
  await checkInStore.saveCheckIn('b', buildCheckIn({ date: '2027-01-08' }));

  await expect(checkInStore.saveCheckIn('b', buildCheckIn())).rejects.toThrow('already checked in');
});

it('refuses 11 photos', async () => {
  const { checkInStore } = await startTestApp();

  await expect(
    checkInStore.saveCheckIn('a', buildCheckIn({ pickedPhotoUris: Array(11).fill('file:///a.jpg') })),
  ).rejects.toThrow('up to 10 photos');
});

describe('with a saved photo', () => {
  let checkInStore;
  let photoStorage;

  beforeEach(async () => {
    ({
      checkInStore,
      services: { photoStorage },
    } = await startTestApp());
    await checkInStore.saveCheckIn('a', buildCheckIn({ pickedPhotoUris: ['file:///first.jpg'] }));
  });

  it('keeps the note and the earlier photo when a copy fails', async () => {
    photoStorage.importPhoto.mockRejectedValue(new Error('ENOSPC'));

    const outcome = await checkInStore.saveCheckIn(
      'a',
      buildCheckIn({ note: 'Pandas', photoFileNames: ['photo-1.jpg'], pickedPhotoUris: ['file:///second.jpg'] }),
    );

    expect(outcome).toEqual({ failedPhotoCount: 1 });
    expect(checkInStore.checkIns).toMatchObject([{ note: 'Pandas', photoFileNames: ['photo-1.jpg'] }]);
  });

  it('deletes the file of a photo that an edit removes', async () => {
    await checkInStore.saveCheckIn('a', buildCheckIn());

    expect(await photoStorage.listFileNames()).toEqual([]);
  });

  it('deletes the file with its check-in', async () => {
    await checkInStore.deleteCheckIn('a');

    expect(await photoStorage.listFileNames()).toEqual([]);
  });
});

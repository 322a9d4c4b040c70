import { readPickerResponse } from './readPickerResponse';

it('keeps the first maxCount photos when the picker returns more', () => {
  const assets = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }, { uri: 'file:///3.jpg' }];

  expect(readPickerResponse({ assets }, 2)).toEqual({
    status: 'picked',
    photoUris: ['file:///1.jpg', 'file:///2.jpg'],
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{}] }, 'failed'],
])('reports %j as %s', (response, expectedStatus) => {
  expect(readPickerResponse(response, 10)).toEqual({ status: expectedStatus });
});

import { CHECKLIST_DEEP_LINK } from '../../../domain/widget/widgetSnapshot';
import { createDeepLinkEvents } from './createDeepLinkEvents';

function createLinking(launchUrl) {
  return { getInitialURL: async () => launchUrl, addEventListener: jest.fn(() => ({ remove() {} })) };
}

async function collectUrls(deepLinkEvents) {
  const urls = [];
  deepLinkEvents.subscribe(url => urls.push(url));
  await new Promise(setImmediate);
  return urls;
}

it('emits the launch URL to the first subscriber', async () => {
  const deepLinkEvents = createDeepLinkEvents(createLinking(CHECKLIST_DEEP_LINK));

  expect(await collectUrls(deepLinkEvents)).toEqual([CHECKLIST_DEEP_LINK]);
});

it('does not repeat the launch URL to a later subscriber', async () => {
  const deepLinkEvents = createDeepLinkEvents(createLinking(CHECKLIST_DEEP_LINK));
  await collectUrls(deepLinkEvents);

  expect(await collectUrls(deepLinkEvents)).toEqual([]);
});

it('keeps the launch URL when the first subscriber leaves before receiving it', async () => {
  const deepLinkEvents = createDeepLinkEvents(createLinking(CHECKLIST_DEEP_LINK));
  const unsubscribe = deepLinkEvents.subscribe(() => {});

  unsubscribe();

  expect(await collectUrls(deepLinkEvents)).toEqual([CHECKLIST_DEEP_LINK]);
});

it('emits a URL that arrives while the app is running', async () => {
  const linking = createLinking(null);
  const urls = await collectUrls(createDeepLinkEvents(linking));
  const [, openUrl] = linking.addEventListener.mock.lastCall;

  openUrl({ url: CHECKLIST_DEEP_LINK });

  expect(urls).toEqual([CHECKLIST_DEEP_LINK]);
});

/** @jest-environment node */
import { startTestServer } from '../testing/startTestServer';

it.each([
  ['br, gzip', 'gzip'],
  ['identity', null],
  ['gzip;q=0', null],
])('answers Accept-Encoding "%s" with the encoding %s', async (acceptedEncodings, expected) => {
  const { url, pack } = await startTestServer();

  const response = await fetch(`${url}/v1/content/packs/${pack.manifest.version}`, {
    headers: { 'Accept-Encoding': acceptedEncodings },
  });

  const { byteLength } = await response.arrayBuffer();
  expect([response.headers.get('Content-Encoding'), byteLength]).toEqual([expected, pack.manifest.byteCount]);
});

it('answers an uncacheable 404 for a version that is not published', async () => {
  const { url, pack } = await startTestServer();

  const response = await fetch(`${url}/v1/content/packs/${pack.manifest.version + 1}`);

  expect([response.status, response.headers.get('Cache-Control')]).toEqual([404, 'no-store']);
});

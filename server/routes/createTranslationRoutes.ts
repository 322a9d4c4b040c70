import { createHmac, randomBytes } from 'node:crypto';
import { getConnInfo } from '@hono/node-server/conninfo';
import { millisecondsInMinute } from 'date-fns/constants';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { validator } from 'hono/validator';
import { rateLimiter } from 'hono-rate-limiter';
import { MAX_TRANSLATION_LENGTH, translationRequestSchema } from '../../src/domain/translation/translation';
import { requireSetting } from '../requireSetting';
import type { ServerDependencies } from '../ServerDependencies';
import { fetchTranslation } from '../upstream/fetchTranslation';

const MAX_BODY_BYTE_COUNT = 4096;
const CLIENT_REQUESTS_PER_MINUTE = 60;
const TOTAL_REQUESTS_PER_MINUTE = 600;
const CLIENT_KEY_SECRET = randomBytes(32);

export function createTranslationRoutes({ settings }: ServerDependencies) {
  return new Hono().post(
    '/',
    createRateLimiter(CLIENT_REQUESTS_PER_MINUTE, context => getClientKey(context, settings.CLIENT_ADDRESS_HEADER)),
    createRateLimiter(TOTAL_REQUESTS_PER_MINUTE, () => 'total'),
    bodyLimit({
      maxSize: MAX_BODY_BYTE_COUNT,
      onError() {
        throw new HTTPException(413, { message: `The body must be at most ${MAX_BODY_BYTE_COUNT} bytes.` });
      },
    }),
    validator('json', parseRequestBody),
    async context => {
      const upstream = {
        baseUrl: requireSetting(settings, 'LIBRETRANSLATE_URL'),
        apiKey: settings.LIBRETRANSLATE_API_KEY,
      };
      const translation = await fetchTranslation(upstream, context.req.valid('json').text);
      return context.json({ translation }, 200, { 'Cache-Control': 'no-store' });
    },
  );
}

function parseRequestBody(body: unknown): { text: string } {
  const { data } = translationRequestSchema.safeParse(body);
  if (!data) {
    throw new HTTPException(400, {
      message: `The body must be JSON whose text has 1 to ${MAX_TRANSLATION_LENGTH} characters.`,
    });
  }
  return data;
}

function createRateLimiter(requestsPerMinute: number, getKey: (context: Context) => string) {
  return rateLimiter({
    windowMs: millisecondsInMinute,
    limit: requestsPerMinute,
    keyGenerator: getKey,
    message: { error: `The limit is ${requestsPerMinute} translations a minute.` },
  });
}

/** A keyed hash, so that the limiter's memory holds no address. */
function getClientKey(context: Context, addressHeaderName: string | undefined): string {
  // Only the last entry of a list comes from the proxy. The client can write the others.
  const forwardedAddress = addressHeaderName && context.req.header(addressHeaderName)?.split(',').at(-1)?.trim();
  const address = forwardedAddress ?? getConnInfo(context).remote.address ?? '';
  return createHmac('sha256', CLIENT_KEY_SECRET).update(address).digest('base64');
}

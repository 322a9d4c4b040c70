import { z } from 'zod';
import { translationResponseSchema } from '../../src/domain/translation/translation';
import { requestUpstream, type Upstream } from './requestUpstream';

const bodySchema = z.object({ translatedText: translationResponseSchema.shape.translation });

export async function fetchTranslation({ baseUrl, apiKey }: Upstream, text: string): Promise<string> {
  const { translatedText } = await requestUpstream('LibreTranslate', `${baseUrl}/translate`, bodySchema, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ q: text, source: 'zh', target: 'en', format: 'text', api_key: apiKey }),
  });
  return translatedText;
}

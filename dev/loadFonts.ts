import notoRegularUrl from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2?url';
import notoMediumUrl from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-500-normal.woff2?url';
import notoBoldUrl from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-700-normal.woff2?url';
import frauncesUrl from '../assets/fonts/Fraunces-SemiBold.ttf?url';
import interMediumUrl from '../assets/fonts/Inter-Medium.ttf?url';
import interRegularUrl from '../assets/fonts/Inter-Regular.ttf?url';
import interSemiBoldUrl from '../assets/fonts/Inter-SemiBold.ttf?url';

const FONTS = [
  { family: 'Inter-Regular', url: interRegularUrl, chineseUrl: notoRegularUrl, weight: '400' },
  { family: 'Inter-Medium', url: interMediumUrl, chineseUrl: notoMediumUrl, weight: '500' },
  { family: 'Inter-SemiBold', url: interSemiBoldUrl, chineseUrl: notoBoldUrl, weight: '600' },
  { family: 'Fraunces-SemiBold', url: frauncesUrl, chineseUrl: notoBoldUrl, weight: '700' },
];
// One of the families that react-native-web substitutes for "System".
const SYSTEM_FAMILY = 'Segoe UI';

/** Noto Sans SC stands in for the phone's Chinese font, both as the system font and as each family's fallback. */
export async function loadFonts(): Promise<void> {
  const faces = FONTS.flatMap(({ family, url, chineseUrl, weight }) => [
    new FontFace(family, `url(${url})`),
    new FontFace(family, `url(${chineseUrl})`, { unicodeRange: 'U+2E80-FFEF' }),
    new FontFace(SYSTEM_FAMILY, `url(${chineseUrl})`, { weight }),
  ]);
  await Promise.all(faces.map(async face => document.fonts.add(await face.load())));
}

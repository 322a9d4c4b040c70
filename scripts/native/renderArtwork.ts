import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { chromium, type Browser } from '@playwright/test';
import { findChromium } from '../findChromium';

interface Rendition {
  sourceFileName: string;
  outputPath: string;
  /** In points. The output has `scale` pixels per point. */
  size: [width: number, height: number];
  scale: number;
  css?: string;
  colorScheme?: 'dark';
  /** The App Store refuses an icon with an alpha channel. */
  isOpaque?: true;
}

const ANDROID = 'android/app/src/main/res';
const IOS_APP = 'ios/TravelSurvivalKit/Assets.xcassets';
const IOS_LANDSCAPE = 'ios/TripWidget/Assets.xcassets/Landscape.imageset';

const icon = { sourceFileName: 'icon.svg', css: 'svg { scale: 1.5 }' };
const roundIcon = { ...icon, css: 'svg { scale: 1.5; clip-path: circle(33.33%) }' };
const launchLogo = { ...roundIcon, size: [128, 128] } satisfies Partial<Rendition>;
const adaptiveLayer = { sourceFileName: 'icon.svg', size: [108, 108], scale: 4 } satisfies Partial<Rendition>;
const landscape = { sourceFileName: 'widgetLandscape.svg', size: [180, 80], scale: 3 } satisfies Partial<Rendition>;

const RENDITIONS: Rendition[] = [
  { ...icon, size: [1024, 1024], scale: 1, isOpaque: true, outputPath: `${IOS_APP}/AppIcon.appiconset/AppIcon.png` },
  { ...launchLogo, scale: 2, outputPath: `${IOS_APP}/LaunchLogo.imageset/LaunchLogo@2x.png` },
  { ...launchLogo, scale: 3, outputPath: `${IOS_APP}/LaunchLogo.imageset/LaunchLogo@3x.png` },
  { ...landscape, outputPath: `${IOS_LANDSCAPE}/Light.png` },
  { ...landscape, colorScheme: 'dark', outputPath: `${IOS_LANDSCAPE}/Dark.png` },
  { ...roundIcon, size: [48, 48], scale: 4, outputPath: `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png` },
  {
    ...adaptiveLayer,
    css: '#landscape { display: none }',
    outputPath: `${ANDROID}/mipmap-xxxhdpi/ic_launcher_background.png`,
  },
  {
    ...adaptiveLayer,
    css: '#sky { display: none }',
    outputPath: `${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
  },
  {
    ...adaptiveLayer,
    sourceFileName: 'iconMonochrome.svg',
    outputPath: `${ANDROID}/mipmap-xxxhdpi/ic_launcher_monochrome.png`,
  },
  { ...launchLogo, scale: 4, outputPath: `${ANDROID}/drawable-xxxhdpi/launch_logo.png` },
  { ...landscape, outputPath: `${ANDROID}/drawable-xxhdpi/widget_landscape.png` },
  { ...landscape, colorScheme: 'dark', outputPath: `${ANDROID}/drawable-night-xxhdpi/widget_landscape.png` },
  {
    sourceFileName: 'widgetPreview.html',
    size: [330, 170],
    scale: 3,
    outputPath: `${ANDROID}/drawable-xxhdpi/widget_preview.png`,
  },
];

async function renderArtwork(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const rendition of RENDITIONS) {
      await writeRendition(browser, rendition);
    }
  } finally {
    await browser.close();
  }
}

async function writeRendition(browser: Browser, rendition: Rendition): Promise<void> {
  const { sourceFileName, outputPath, size, scale, css = '', colorScheme, isOpaque } = rendition;
  const [width, height] = size;
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale, colorScheme });
  // setContent keeps the page's URL, against which the source's relative URLs resolve.
  await page.goto(pathToFileURL('scripts/native/artwork/').href);
  await page.setContent(readFileSync(`scripts/native/artwork/${sourceFileName}`, 'utf8'));
  await page.addStyleTag({ content: `body { margin: 0; overflow: hidden } svg { display: block } ${css}` });
  await page.screenshot({ path: outputPath, omitBackground: !isOpaque });
  await page.close();
}

void renderArtwork();

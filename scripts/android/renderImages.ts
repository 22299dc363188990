/** Renders the launcher icons and the widget previews: `npx tsx scripts/android/renderImages.ts`. */
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { RESOURCE_DIRECTORY } from './paths';
import { drawCounterPreview, drawPrayerPreview } from './widgetPreviews';

const LOGO_PATH = path.join(PROJECT_DIRECTORY, 'assets/logo.svg');
const IOS_ICON_PATH = path.join(
  PROJECT_DIRECTORY,
  'ios/Teduh/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const QUALIFIERS_BY_LANGUAGE = { en: '', ms: '-ms' };

// Backgrounds are SVG elements in a 100 × 100 view box.
const SQUARE_BACKGROUND = '<rect width="100" height="100" fill="#003527"/>';
const ROUNDED_BACKGROUND = '<rect x="4" y="4" width="92" height="92" rx="20" fill="#003527"/>';
const ROUND_BACKGROUND = '<circle cx="50" cy="50" r="46" fill="#003527"/>';

async function renderIcon(size: number, logoScale: number, background = ''): Promise<Buffer> {
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${background}</svg>`;
  // An even margin keeps the logo centered to the pixel.
  const margin = Math.round((size * (1 - logoScale)) / 2);
  const logo = await sharp(LOGO_PATH)
    .resize(size - 2 * margin)
    .toBuffer();
  return sharp(Buffer.from(canvas))
    .composite([{ input: logo }])
    .png()
    .toBuffer();
}

function writeResource(resourcePath: string, image: Buffer): void {
  const filePath = path.join(RESOURCE_DIRECTORY, resourcePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, image);
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
    const icons = {
      ic_launcher: await renderIcon(48 * scale, 0.72, ROUNDED_BACKGROUND),
      ic_launcher_round: await renderIcon(48 * scale, 0.72, ROUND_BACKGROUND),
      // An adaptive icon's safe zone is the central 66 of 108 dp.
      ic_launcher_foreground: await renderIcon(108 * scale, 56 / 108),
    };
    for (const [name, image] of Object.entries(icons)) {
      writeResource(`mipmap-${density}/${name}.png`, image);
    }
  }
}

async function writeIosIcon(): Promise<void> {
  // App Store Connect rejects an icon with an alpha channel.
  await sharp(await renderIcon(1024, 0.76, SQUARE_BACKGROUND))
    .removeAlpha()
    .toFile(IOS_ICON_PATH);
}

async function writeWidgetPreviews(): Promise<void> {
  for (const [language, qualifier] of Object.entries(QUALIFIERS_BY_LANGUAGE)) {
    const stringsPath = path.join(RESOURCE_DIRECTORY, `values${qualifier}/strings.xml`);
    const strings = fs.readFileSync(stringsPath, 'utf8');
    const getString = (name: string): string => {
      const value = strings.match(new RegExp(`name="${name}">([^<]+)<`))?.[1];
      if (value === undefined) {
        throw new Error(`String resource "${name}" is missing from ${stringsPath}`);
      }
      return value;
    };
    const previews = {
      prayer_widget_preview: drawPrayerPreview(getString, language),
      counter_widget_preview: drawCounterPreview(getString),
    };
    for (const [name, svg] of Object.entries(previews)) {
      const image = await sharp(Buffer.from(svg)).png().toBuffer();
      writeResource(`drawable${qualifier}-nodpi/${name}.png`, image);
    }
  }
}

async function renderImages(): Promise<void> {
  process.env.FONTCONFIG_FILE = path.join(PROJECT_DIRECTORY, 'assets/fonts.conf');
  await writeAndroidIcons();
  await writeIosIcon();
  await writeWidgetPreviews();
}

renderImages();

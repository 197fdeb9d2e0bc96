// Renders cabinet.svg as the icons and launch logos in ios/ and android/.
// Run it from the project root: node scripts/app-icon/generate.js
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_PATH = 'scripts/app-icon/cabinet.svg';
const IOS_ASSETS = 'ios/Drawerdex/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const BACKGROUND = '#16324F';

function renderLogo(size) {
  return sharp(SOURCE_PATH).resize(size);
}

// The App Store rejects an icon with an alpha channel.
function renderIcon(size) {
  const margin = size / 8;
  return renderLogo(size - 2 * margin)
    .flatten({ background: BACKGROUND })
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: BACKGROUND,
    });
}

const imagesByPath = {
  [`${IOS_ASSETS}/AppIcon.appiconset/icon.png`]: renderIcon(1024),
  [`${IOS_ASSETS}/LaunchLogo.imageset/logo@2x.png`]: renderLogo(320),
  [`${IOS_ASSETS}/LaunchLogo.imageset/logo@3x.png`]: renderLogo(480),
  [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`]: renderIcon(192),
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`]: renderLogo(640),
};

for (const [outputPath, image] of Object.entries(imagesByPath)) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
}

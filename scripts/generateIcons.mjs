// Renders every app icon and launch logo from branding/logo.svg.
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const IOS_ASSETS = 'ios/Skipbook/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_LOGO_POINTS = 96;

async function renderLogo(outputPath, {size, logoRatio = 1, isOpaque = false}) {
  const margin = Math.round((size * (1 - logoRatio)) / 2);
  const logo = sharp('branding/logo.svg')
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: isOpaque ? 'black' : 'transparent',
    });
  mkdirSync(path.dirname(outputPath), {recursive: true});
  await (isOpaque ? logo.flatten({background: 'black'}) : logo).toFile(
    outputPath,
  );
}

// The App Store rejects an icon with an alpha channel.
await renderLogo(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, {
  size: 1024,
  logoRatio: 0.72,
  isOpaque: true,
});
for (const scale of [2, 3]) {
  await renderLogo(
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    {size: LAUNCH_LOGO_POINTS * scale},
  );
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  await renderLogo(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, {
    size: 48 * scale,
    logoRatio: 0.72,
    isOpaque: true,
  });
  // A launcher may mask all but the central 66 dp of an adaptive icon's 108 dp.
  await renderLogo(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    {size: 108 * scale, logoRatio: 0.48},
  );
  await renderLogo(`${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`, {
    size: LAUNCH_LOGO_POINTS * scale,
  });
}

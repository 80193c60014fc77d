import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {PROJECT_ROOT} from '@tools/library/paths';

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_CATALOG = 'ios/Algownik/Images.xcassets';

const squareIcon = fs.readFileSync(
  path.join(PROJECT_ROOT, 'assets/icon.svg'),
  'utf8',
);
const roundIcon = squareIcon.replace('id="background"', 'rx="36"');
// An adaptive icon's canvas is 108 units, of which launchers show the middle 72.
const foregroundIcon = squareIcon
  .replace(/<rect id="background".*?>/, '')
  .replace(/viewBox=".*?"/, 'viewBox="0 0 108 108"');

async function writeIcon(
  svg: string,
  size: number,
  relativeFile: string,
): Promise<void> {
  const image = sharp(Buffer.from(svg)).resize(size, size);
  // The App Store refuses an icon with an alpha channel.
  await (svg === squareIcon ? image.removeAlpha() : image).toFile(
    path.join(PROJECT_ROOT, relativeFile),
  );
}

async function main(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `android/app/src/main/res/mipmap-${density}`;
    await writeIcon(roundIcon, 48 * scale, `${directory}/ic_launcher.png`);
    await writeIcon(
      foregroundIcon,
      108 * scale,
      `${directory}/ic_launcher_foreground.png`,
    );
    await writeIcon(roundIcon, 96 * scale, `${directory}/launch_logo.png`);
  }
  await writeIcon(
    squareIcon,
    1024,
    `${IOS_CATALOG}/AppIcon.appiconset/icon.png`,
  );
  await writeIcon(
    roundIcon,
    288,
    `${IOS_CATALOG}/LaunchLogo.imageset/logo.png`,
  );
}

main();

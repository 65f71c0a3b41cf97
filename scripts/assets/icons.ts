import sharp from 'sharp';
import { ANDROID_RESOURCES, IOS_TARGET, MARK, writeAsset } from './places';

export const GROUND = '#0E1116';

const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

interface Look {
  /** The mark's width as a share of the icon's. */
  markShare: number;
  /** SVG shapes behind the mark, in a box 100 wide. */
  backdrop?: string;
  /** For an icon that the system tints. */
  white?: boolean;
}

// 48 dp of the 108 dp layer keeps the whole mark inside the 66 dp circle that no launcher crops.
const adaptiveLayer = { folder: 'mipmap', dp: 108, markShare: 48 / 108 };

const ANDROID_ICONS: Record<string, Look & { folder: string; dp: number }> = {
  ic_launcher_foreground: adaptiveLayer,
  ic_launcher_monochrome: { ...adaptiveLayer, white: true },
  ic_launcher: {
    folder: 'mipmap',
    dp: 48,
    markShare: 0.6,
    backdrop: '<rect x="6" y="6" width="88" height="88" rx="18" />',
  },
  ic_launcher_round: {
    folder: 'mipmap',
    dp: 48,
    markShare: 0.6,
    backdrop: '<circle cx="50" cy="50" r="46" />',
  },
  ic_stat_rung: { folder: 'drawable', dp: 24, markShare: 22 / 24, white: true },
};

async function drawIcon(size: number, { markShare, backdrop = '', white }: Look): Promise<Buffer> {
  // An even width centres on whole pixels.
  const mark = sharp(MARK).resize(2 * Math.round((size * markShare) / 2));
  const ground = `<svg viewBox="0 0 100 100" width="${size}" height="${size}" fill="${GROUND}">${backdrop}</svg>`;
  return sharp(Buffer.from(ground))
    .composite([{ input: await (white ? mark.linear(0, 255) : mark).png().toBuffer() }])
    .png({ compressionLevel: 9 })
    .toBuffer();
}

export async function writeIcons(): Promise<void> {
  for (const [name, icon] of Object.entries(ANDROID_ICONS)) {
    for (const [density, scale] of Object.entries(PIXELS_PER_DP)) {
      const path = `${ANDROID_RESOURCES}/${icon.folder}-${density}/${name}.png`;
      await writeAsset(path, await drawIcon(icon.dp * scale, icon));
    }
  }

  const ios = await drawIcon(1024, {
    markShare: 0.68,
    backdrop: '<rect width="100" height="100" />',
  });
  // The App Store refuses an icon with an alpha channel.
  const opaque = await sharp(ios).removeAlpha().png({ compressionLevel: 9 }).toBuffer();
  await writeAsset(`${IOS_TARGET}/Images.xcassets/AppIcon.appiconset/icon.png`, opaque);
}

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const MARK_PATH = 'assets/mynah-mark.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Mynah/Images.xcassets';

/** Equals `icon_background` in Android's values/colors.xml. */
const BACKGROUND_COLOR = '#1fbfae';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_LEGACY_SIZE_DP = 48;
const ANDROID_ADAPTIVE_SIZE_DP = 108;
/** Diameter of the circle that no launcher mask clips. */
const ANDROID_SAFE_ZONE_DP = 66;
const IOS_ICON_SIZE = 1024;
const IOS_LAUNCH_ICON_SIZE_PT = 128;
/** Width of the mark as a fraction of the visible icon. */
const MARK_SCALE = 0.9;
const SILHOUETTE_STYLESHEET =
  'path, circle { fill: white } .cutout { fill: black }';

function createCanvas(size: number, background: string): Sharp {
  return sharp({
    create: { width: size, height: size, channels: 4, background },
  }).png();
}

/** Returns a transparent square PNG of `size` pixels with the mark centred at `scale`. */
async function renderMark(
  size: number,
  scale: number,
  stylesheet?: string,
): Promise<Buffer> {
  const mark = await sharp(MARK_PATH, { svg: { stylesheet } })
    .resize(Math.round(size * scale))
    .toBuffer();
  return createCanvas(size, 'transparent')
    .composite([{ input: mark }])
    .toBuffer();
}

/** Has no alpha channel, which the App Store refuses. */
async function renderSquareIcon(size: number): Promise<Sharp> {
  return sharp(await renderMark(size, MARK_SCALE)).flatten({
    background: BACKGROUND_COLOR,
  });
}

async function renderRoundIcon(size: number): Promise<Sharp> {
  const circle = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="50%" fill="${BACKGROUND_COLOR}"/></svg>`;
  return sharp(Buffer.from(circle)).composite([
    { input: await renderMark(size, MARK_SCALE) },
  ]);
}

function renderAdaptiveLayer(
  size: number,
  stylesheet?: string,
): Promise<Buffer> {
  return renderMark(
    size,
    ANDROID_SAFE_ZONE_DP / ANDROID_ADAPTIVE_SIZE_DP,
    stylesheet,
  );
}

/** Android tints a themed icon and reads only its alpha channel. */
async function renderMonochromeLayer(size: number): Promise<Sharp> {
  const silhouette = sharp(
    await renderAdaptiveLayer(size, SILHOUETTE_STYLESHEET),
  );
  const luminance = await silhouette.flatten().toColourspace('b-w').toBuffer();
  return sharp(luminance).toColourspace('b-w').joinChannel(luminance);
}

async function writeImage(outputPath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function generateAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const prefix = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher`;
    const layerSize = ANDROID_ADAPTIVE_SIZE_DP * scale;
    const legacyIcon = await renderRoundIcon(ANDROID_LEGACY_SIZE_DP * scale);
    const foreground = sharp(await renderAdaptiveLayer(layerSize));
    const monochrome = await renderMonochromeLayer(layerSize);
    await writeImage(`${prefix}.png`, legacyIcon);
    await writeImage(`${prefix}_foreground.png`, foreground);
    await writeImage(`${prefix}_monochrome.png`, monochrome);
  }
}

async function generateIosIcons(): Promise<void> {
  await writeImage(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    await renderSquareIcon(IOS_ICON_SIZE),
  );
  for (const scale of [2, 3]) {
    await writeImage(
      `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      await renderRoundIcon(IOS_LAUNCH_ICON_SIZE_PT * scale),
    );
  }
}

generateAndroidIcons().then(generateIosIcons);

import { isRendered, listElements, overrideStyles } from './dom';
import { waitUntil } from './timing';

/** Waiting ends when no image has finished for this long. */
const STALL_TIMEOUT_MS = 6000;
const TOTAL_TIMEOUT_MS = 25_000;
/** Where lazy-loading libraries keep the URL of an image. */
const LAZY_SOURCE_ATTRIBUTES = ['data-src', 'data-lazy-src', 'data-original'];

export function isImageLoaded(image: HTMLImageElement): boolean {
  return image.complete && image.naturalWidth > 0;
}

function isTrackingPixel(image: HTMLImageElement): boolean {
  return ['width', 'height'].every(name =>
    /^[01]$/.test(image.getAttribute(name) ?? ''),
  );
}

function listContentImages(): HTMLImageElement[] {
  return listElements()
    .filter(element => element instanceof HTMLImageElement)
    .filter(image => isRendered(image) && !isTrackingPixel(image));
}

export function countMissingImages(): number {
  return listContentImages().filter(
    image => (image.src || image.srcset) && !isImageLoaded(image),
  ).length;
}

function startImageLoad(image: HTMLImageElement): void {
  image.loading = 'eager';
  const lazySource = LAZY_SOURCE_ATTRIBUTES.map(name =>
    image.getAttribute(name),
  ).find(Boolean);
  const hasPlaceholder =
    !/^https?:/.test(image.src) || (image.complete && image.naturalWidth <= 1);
  if (lazySource && hasPlaceholder) {
    image.src = lazySource;
  }
  if (image.dataset.srcset && !image.srcset) {
    image.srcset = image.dataset.srcset;
  }
}

/** A CSS background has no load state, so an `Image` with the same URL reports it. */
function listBackgrounds(): {
  element: HTMLElement;
  image: HTMLImageElement;
}[] {
  const backgrounds = [];
  for (const element of listElements()) {
    const url = getComputedStyle(element).backgroundImage.match(
      /url\("(https?:[^"]+)"\)/,
    )?.[1];
    if (url && isRendered(element)) {
      backgrounds.push({
        element,
        image: Object.assign(new Image(), { src: url }),
      });
    }
  }
  return backgrounds;
}

async function waitForImages(images: HTMLImageElement[]): Promise<void> {
  let pendingCount = images.length;
  let lastProgressTime = Date.now();
  await waitUntil(() => {
    const currentCount = images.filter(image => !image.complete).length;
    if (currentCount < pendingCount) {
      pendingCount = currentCount;
      lastProgressTime = Date.now();
    }
    return (
      currentCount === 0 || Date.now() - lastProgressTime > STALL_TIMEOUT_MS
    );
  }, TOTAL_TIMEOUT_MS);
}

/** Loads every visible image, and removes the backgrounds for which the print engine would wait forever. */
export async function loadImages(): Promise<void> {
  const images = listContentImages();
  const backgrounds = listBackgrounds();
  images.forEach(startImageLoad);
  await waitForImages([...images, ...backgrounds.map(({ image }) => image)]);
  for (const { element, image } of backgrounds) {
    if (!image.complete) {
      overrideStyles(element, { 'background-image': 'none' });
    }
  }
}

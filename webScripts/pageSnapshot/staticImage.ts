import { isImageLoaded } from './images';
import { isResourceLoaded } from './loadedResources';

type Graphic = HTMLImageElement | HTMLCanvasElement | HTMLVideoElement;

const COPIED_ATTRIBUTES = [
  'id',
  'class',
  'style',
  'alt',
  'align',
  'width',
  'height',
  'hidden',
  'slot',
];

/** Returns an image of what `graphic` shows now, or null when it has not loaded or cannot be read. */
export function createStaticImage(
  graphic: Graphic,
  target: Document,
): HTMLImageElement | null {
  const source = getSource(graphic);
  if (!source) {
    return null;
  }
  const image = target.createElement('img');
  for (const attribute of graphic.attributes) {
    // Frameworks scope their styles by empty attributes.
    if (COPIED_ATTRIBUTES.includes(attribute.name) || attribute.value === '') {
      image.setAttributeNode(target.importNode(attribute));
    }
  }
  image.src = source;
  // Without its `srcset`, a high-density image would be laid out at its full pixel size.
  if (!image.hasAttribute('width') && graphic instanceof HTMLImageElement) {
    image.width = graphic.width;
  }
  return image;
}

function getSource(graphic: Graphic): string | null {
  if (graphic instanceof HTMLVideoElement) {
    return isResourceLoaded(graphic.poster) ? graphic.poster : null;
  }
  if (graphic instanceof HTMLCanvasElement) {
    return createDataUrl(graphic, graphic.width, graphic.height);
  }
  if (!isImageLoaded(graphic)) {
    return null;
  }
  // A blob URL is valid only in the document that created it.
  return graphic.currentSrc.startsWith('blob:')
    ? createDataUrl(graphic, graphic.naturalWidth, graphic.naturalHeight)
    : graphic.currentSrc;
}

function createDataUrl(
  source: CanvasImageSource,
  width: number,
  height: number,
): string | null {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  try {
    canvas.getContext('2d')?.drawImage(source, 0, 0);
    return canvas.toDataURL();
  } catch {
    // `source` is empty, or holds pixels from another origin.
    return null;
  }
}

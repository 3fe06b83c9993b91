import Mustache from 'mustache';
import content from '../../generated/appBuilder/templates.json';
import { i18n } from '../../i18n/i18n';
import type { FileEncoding } from '../../services/fileTypes';
import { getTextColorOn, needsDarkText } from '../../theme/brandColors';
import { calculateIconInsets, DEFAULT_ICON } from './launcherIcon';
import type { AppProject } from './schemas';

export const SITE_DIRECTORY = 'app/src/main/assets/site';
const EMBEDDED_SITE_URL = 'file:///android_asset/site/index.html';
const JAVA_DIRECTORY = 'app/src/main/java';
const DEFAULT_ICON_PATH = 'app/src/main/res/drawable/launcher_image.xml';

interface ProjectFile {
  /** Relative to the project's root. */
  path: string;
  content: string;
  encoding: FileEncoding;
}

/** Returns every file of the Gradle project except the user's icon and the embedded site. */
export function renderAndroidProject(app: AppProject): ProjectFile[] {
  const view = createView(app);
  const packageDirectory = [JAVA_DIRECTORY, ...app.packageId.split('.')].join(
    '/',
  );
  const renderedFiles = Object.entries(content.templates)
    .filter(([path]) => path !== DEFAULT_ICON_PATH || app.iconUri === null)
    .map(([path, template]): ProjectFile => {
      const escape = path.endsWith('.xml') ? escapeResourceText : String;
      return {
        path: path.replace(JAVA_DIRECTORY, packageDirectory),
        content: Mustache.render(template, view, {}, { escape }),
        encoding: 'utf8',
      };
    });
  const copiedFiles = Object.entries(content.base64Files).map(
    ([path, base64]): ProjectFile => ({
      path,
      content: base64,
      encoding: 'base64',
    }),
  );
  return [...renderedFiles, ...copiedFiles];
}

/** Returns the path at which the stored image `iconUri` replaces the default icon. */
export function getIconPath(iconUri: string): string {
  const extension = iconUri.slice(iconUri.lastIndexOf('.'));
  return `app/src/main/res/drawable-nodpi/launcher_image${extension}`;
}

function createView(app: AppProject): object {
  const needsInternet = app.sourceType === 'url';
  const startUrl = needsInternet ? app.sourceRef : EMBEDDED_SITE_URL;
  return {
    appName: app.name,
    packageId: app.packageId,
    startUrl,
    needsInternet,
    usesCleartextTraffic: startUrl.startsWith('http:'),
    brandColor: app.colour,
    onBrandColor: getTextColorOn(app.colour),
    isBrandLight: needsDarkText(app.colour),
    defaultIcon: DEFAULT_ICON,
    ...calculateIconInsets(app.iconAspectRatio),
    offlineTitle: i18n.t('appBuilder:generated.offlineTitle'),
    offlineMessage: i18n.t('appBuilder:generated.offlineMessage'),
    noAppForLink: i18n.t('appBuilder:generated.noAppForLink'),
    retryLabel: i18n.t('retry'),
  };
}

/** Escapes `value` for Android's string syntax and then for XML. */
function escapeResourceText(value: unknown): string {
  return (
    String(value)
      // XML cannot hold these characters at all.
      .replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ' ')
      // A leading @ or ? would start a resource reference.
      .replace(/[\\'"]|^\s*[@?]/g, match => `\\${match.trim()}`)
      .replaceAll('&', '&amp;')
      .replaceAll('<', '&lt;')
      .replaceAll('>', '&gt;')
  );
}

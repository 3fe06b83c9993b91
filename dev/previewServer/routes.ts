import { readdirSync, readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { getOrigin } from '../services/ports';
import { BROWSER_ROUTES } from './browserRoutes';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const FONT_PATHS = [
  ...readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => `assets/fonts/${fileName}`),
  'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
];
const PDF_JS_FILE_NAMES = ['pdf.min.mjs', 'pdf.worker.min.mjs'];

/** Serves the listed routes only. Metro on its own serves every file in the project. */
export function addPreviewRoutes(serveBundle: Middleware): Middleware {
  const routes = new Map<string, Middleware>([
    ['/', servePage],
    ['/dev/main.bundle', serveBundle],
    ['/dev/main.map', serveBundle],
    ...BROWSER_ROUTES,
    ...PDF_JS_FILE_NAMES.map(
      fileName =>
        [
          `/pdfjs/${fileName}`,
          createFileRoute(
            `node_modules/pdfjs-dist/legacy/build/${fileName}`,
            'text/javascript',
          ),
        ] as const,
    ),
    ...FONT_PATHS.map(
      fontPath =>
        [`/${fontPath}`, createFileRoute(fontPath, 'font/ttf')] as const,
    ),
  ]);
  return (request, response, next) => {
    const serveRoute = routes.get((request.url ?? '').replace(/\?.*/, ''));
    if (serveRoute) {
      serveRoute(request, response, next);
    } else {
      response.writeHead(404).end();
    }
  };
}

function createFileRoute(
  relativePath: string,
  contentType: string,
): Middleware {
  return (_request, response) =>
    response
      .setHeader('Content-Type', contentType)
      .end(readFileSync(path.join(PROJECT_DIRECTORY, relativePath)));
}

function servePage(_request: IncomingMessage, response: ServerResponse): void {
  const fontFaces = FONT_PATHS.map(
    fontPath =>
      `@font-face { font-family: '${path.basename(fontPath, '.ttf')}'; src: url('/${fontPath}'); }`,
  );
  const page = readFileSync(path.join(__dirname, '../index.html'), 'utf8')
    .replace('/* FONT_FACES */', fontFaces.join('\n'))
    .replace('API_URL', process.env.MYNAH_API_URL ?? getOrigin('API_PORT'));
  response.setHeader('Content-Type', 'text/html; charset=utf-8').end(page);
}

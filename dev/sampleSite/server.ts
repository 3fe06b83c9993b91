import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';
import { LOOPBACK_HOST } from '../services/ports';
import { createIllustration, SITE_CSS } from './markup';
import { PAGES } from './pages';

export interface SampleSite {
  origin: string;
  stop(): void;
}

const imageCache = new Map<number, Buffer>();

/** Serves the pages that Web to PDF is tested and measured on, on a free loopback port. */
export async function startSampleSite(): Promise<SampleSite> {
  const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://${LOOPBACK_HOST}:${port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

async function getImage(index: number): Promise<Buffer> {
  const image =
    imageCache.get(index) ??
    (await sharp(Buffer.from(createIllustration(index)))
      .jpeg()
      .toBuffer());
  imageCache.set(index, image);
  return image;
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  function sendBody(contentType: string, body: string | Buffer): void {
    response.setHeader('Content-Type', contentType).end(body);
  }

  const { pathname, searchParams } = new URL(
    request.url ?? '/',
    `http://${LOOPBACK_HOST}`,
  );
  switch (pathname) {
    case '/stalled':
      // The connection stays open without a response.
      break;
    case '/redirect':
      response.writeHead(302, { Location: '/article' }).end();
      break;
    case '/site.css':
      sendBody('text/css', SITE_CSS);
      break;
    case '/image':
      sendBody('image/jpeg', await getImage(Number(searchParams.get('index'))));
      break;
    default:
      response.statusCode = pathname in PAGES ? 200 : 404;
      sendBody(
        'text/html; charset=utf-8',
        PAGES[pathname] ?? '<h1>Not found</h1>',
      );
  }
}

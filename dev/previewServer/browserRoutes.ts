import type {
  IncomingMessage,
  RequestListener,
  ServerResponse,
} from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { z } from 'zod';
import type { PageLoadFailure } from '../../src/services/webTypes';
import { LOOPBACK_HOST } from '../services/ports';
import { getContentType, loadPage, printHtml } from './browser';

/** One line of the response of /browser/load. */
export type PageEvent = { message: string } | { failure: PageLoadFailure };

const urlSchema = z.url({ protocol: /^https?$/ });
const sizeSchema = z.object({ width: z.number(), height: z.number() });

/** The routes through which the preview's stand-ins reach other sites, which a web page cannot do. */
export const BROWSER_ROUTES = Object.entries({
  '/browser/content-type': createRoute(
    z.object({ url: urlSchema, timeoutMs: z.int().positive() }),
    async ({ url, timeoutMs }, response) => {
      response.end(JSON.stringify(await getContentType(url, timeoutMs)));
    },
  ),
  '/browser/load': createRoute(
    z.object({ url: urlSchema, viewport: sizeSchema, script: z.string() }),
    async (body, response) => {
      function sendEvent(event: PageEvent): void {
        response.write(`${JSON.stringify(event)}\n`);
      }
      const controller = new AbortController();
      response.on('close', () => controller.abort());
      response.setHeader('Content-Type', 'application/x-ndjson');
      await loadPage(
        {
          ...body,
          onMessage: message => sendEvent({ message }),
          onFailure: failure => sendEvent({ failure }),
        },
        controller.signal,
      );
    },
  ),
  '/browser/print': createRoute(
    z.object({
      html: z.string(),
      baseUrl: urlSchema,
      paper: sizeSchema.extend({ margin: z.number() }),
    }),
    async (body, response) => {
      response.end(await printHtml(body));
    },
  ),
});

/** Compares with the listening port, not the Host header, which DNS rebinding controls. */
function isFromPreview({ headers, socket }: IncomingMessage): boolean {
  return [LOOPBACK_HOST, 'localhost'].some(
    host => headers.origin === `http://${host}:${socket.localPort}`,
  );
}

function createRoute<Body>(
  bodySchema: z.ZodType<Body>,
  handleRequest: (body: Body, response: ServerResponse) => Promise<void>,
): RequestListener {
  return async (request, response) => {
    if (!isFromPreview(request)) {
      response.writeHead(403).end();
      return;
    }
    const body = bodySchema.safeParse(
      await readJson(request).catch(() => null),
    );
    if (!body.success) {
      response.writeHead(400).end(z.prettifyError(body.error));
      return;
    }
    try {
      await handleRequest(body.data, response);
    } catch (error) {
      console.error(`${request.url} failed:`, error);
      response.statusCode = 500;
      response.end();
    }
  };
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { NOT_A_PAGE } from '@/rules/pages';
import { ApiError } from './errors';

const FINGERPRINTED = /[.-][\da-f]{32}\./;

/** Serves the web build. Any page address gets the app, which does its own routing. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  const isBuilt = existsSync(path.join(webDir, 'index.html'));
  if (isBuilt) {
    await app.register(serveStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          FINGERPRINTED.test(path.basename(file))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (isBuilt && !NOT_A_PAGE.test(request.url) && ['GET', 'HEAD'].includes(request.method))
      return reply.sendFile('index.html');
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
}

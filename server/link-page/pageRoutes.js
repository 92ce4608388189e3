import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { findByShareId } from '../shareId.js';
import { renderCouponPage, renderErrorPage } from './pageHtml.js';
import { FONT_MODULE_PATHS } from './pageStyles.js';

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; frame-ancestors 'none'",
  // The page's address is the secret that opens the coupon.
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

export async function registerPageRoutes(server, { config, store }) {
  server.setErrorHandler((error, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (statusCode === 500) request.log.error(error);
    return reply.code(statusCode).headers(PAGE_HEADERS).send(renderErrorPage(statusCode));
  });

  server.get('/c/:id', async (request, reply) => {
    const summary = await findByShareId(request, store.findSummary);
    return reply.headers(PAGE_HEADERS).send(renderCouponPage(request.params.id, summary, config));
  });

  for (const [fontFamily, modulePath] of Object.entries(FONT_MODULE_PATHS)) {
    const fontFile = readFileSync(createRequire(import.meta.url).resolve(modulePath));
    server.get(`/fonts/${fontFamily}.ttf`, (request, reply) =>
      reply.type('font/ttf').header('Cache-Control', 'public, max-age=31536000').send(fontFile),
    );
  }
}

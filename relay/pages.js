import sirv from 'sirv';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "connect-src 'self' blob: data:",
  'img-src http: https: blob: data:',
  'media-src http: https: blob: data:',
  'frame-src http: https: blob:',
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = new Map([
  ['content-security-policy', CONTENT_SECURITY_POLICY],
  ['referrer-policy', 'no-referrer'],
  ['x-content-type-options', 'nosniff'],
  ['x-dns-prefetch-control', 'off'],
  ['cross-origin-resource-policy', 'same-origin'],
  // Chromium then loads other sites' images and audio without their cookies.
  ['document-isolation-policy', 'isolate-and-credentialless'],
]);

const NAMED_BY_CONTENT = /^\/(_expo|assets)\//;
const BUILD_FILE = /^\/(_expo|assets|sqlite|relay)\//;

/** Serves the browser build. Any address that is not one of its files is a screen, and gets the page. */
export function servePages(folder) {
  // `dev` looks at the disk for each request, so a new build needs no restart.
  const serveFile = sirv(folder, {
    dev: true,
    etag: true,
    gzip: true,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });

  return (request, response) => {
    response.setHeaders(HEADERS);
    if (!['GET', 'HEAD'].includes(request.method))
      return response.writeHead(405, { allow: 'GET, HEAD' }).end();
    serveFile(request, response, () => {
      if (BUILD_FILE.test(request.url)) return response.writeHead(404).end();
      request.url = '/';
      serveFile(request, response);
    });
  };
}

import express from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Serves the built web app. Its screens are all under /app/, so none collides with a route. */
export function webApp(folder) {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, file) {
        const named = /[0-9a-f]{32}/.test(file.slice(folder.length));
        response.setHeader('Cache-Control', named ? 'max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  const toPage = (request, _response, next) => {
    request.url = '/index.html';
    next();
  };
  return express.Router().get('/app{/*screen}', toPage).use(files);
}

import cors from 'cors';
import helmet from 'helmet';

/** Security headers, CORS for the listed origins only, and the server's time on every answer. */
export function standardHeaders({ config, clock }) {
  const security = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A chosen proof is read and shown from memory.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
      },
    },
    xFrameOptions: { action: 'deny' },
  });
  const stamp = (_request, response, next) => {
    response.setHeader('X-Server-Time', clock.now());
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
  const crossOrigin = cors({ origin: config.corsOrigins, exposedHeaders: ['X-Server-Time'] });
  return config.corsOrigins.length > 0 ? [security, stamp, crossOrigin] : [security, stamp];
}

// Apart from configuration.js, because `npm start` tries this address before any library is installed.
export const DEFAULT_PORT = 4000;
export const DEFAULT_HOST = '127.0.0.1';

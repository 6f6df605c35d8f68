import { checkHealth } from '../Services/health.js';

export default [
  {
    method: 'get',
    path: '/health',
    access: 'public',
    handle: ({ context }) => checkHealth(context),
  },
];

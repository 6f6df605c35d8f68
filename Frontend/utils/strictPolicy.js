import { config } from 'zod';

// zod probes for eval as each schema is built, which the web app's content security policy
// reports. This file is therefore imported before any schema.
config({ jitless: true });

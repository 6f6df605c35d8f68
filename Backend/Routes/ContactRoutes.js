import { contactSchema } from '#shared/schemas/settings.js';
import { readContact, setContact } from '../Services/Operator/contact.js';

export default [
  {
    method: 'get',
    path: '/contact',
    // Those who need it most cannot sign in: suspended, or without their password.
    access: 'public',
    handle: ({ context }) => readContact(context),
  },
  {
    method: 'put',
    path: '/operator/contact',
    access: 'operator',
    body: contactSchema,
    handle: ({ context, actor, body }) => setContact(context, actor, body),
  },
];

import { accountChangeSchema, signInSchema } from '#shared/schemas/accounts.js';
import { readAccount } from '../Services/Accounts/account.js';
import { updateAccount } from '../Services/Listing/updateAccount.js';
import { closeSession } from '../Services/Accounts/sessions.js';
import { signIn } from '../Services/Accounts/signIn.js';

export default [
  {
    method: 'post',
    path: '/auth/session',
    access: 'public',
    body: signInSchema,
    handle: ({ context, body, address }) => signIn(context, body, address),
  },
  {
    method: 'delete',
    path: '/auth/session',
    access: 'account',
    handle: ({ actor }) => closeSession(actor),
  },
  { method: 'get', path: '/me', access: 'account', handle: ({ actor }) => readAccount(actor) },
  {
    method: 'patch',
    path: '/me',
    access: 'account',
    body: accountChangeSchema,
    handle: ({ context, actor, body }) => updateAccount(context, actor, body),
  },
];

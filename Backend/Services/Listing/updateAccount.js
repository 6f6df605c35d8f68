import { atomically } from '../../utils/database/transactions.js';
import { accountView } from '../Accounts/account.js';
import { changeAccount } from '../Accounts/sessions.js';
import { sharerChanged } from './sharerChanged.js';

/** Sets the nickname, adds a role, or both. A sharer's nickname is part of their listing. */
export const updateAccount = (context, actor, { nickname, role }) =>
  atomically(async () => {
    const user = await changeAccount(actor.id, {
      ...(nickname && { nickname }),
      ...(role && { $addToSet: { roles: role } }),
    });
    if (nickname && user.roles.includes('sharer')) await sharerChanged(context, actor.id);
    return accountView(user);
  });

import { atomically } from '../../utils/database/transactions.js';
import { accountView } from '../Accounts/account.js';
import { changeAccount } from '../Accounts/sessions.js';
import { sharerChanged } from './sharerChanged.js';

/** Sets the fields that are given, and adds a role. A sharer's nickname is part of their listing. */
export const updateAccount = (context, actor, { nickname, role, ...hours }) =>
  atomically(async () => {
    const user = await changeAccount(actor.id, {
      ...hours,
      ...(nickname && { nickname }),
      ...(role && { $addToSet: { roles: role } }),
    });
    if (nickname && user.roles.includes('sharer')) await sharerChanged(context, actor.id);
    return accountView(user);
  });

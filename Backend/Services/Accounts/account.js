import { NOTICE_SETTINGS } from '#shared/notices.js';
import User from '../../Models/User.js';
import { atomically } from '../../utils/transactions.js';
import { sharerChanged } from '../Search/sharerChanged.js';
import { changeAccount } from './sessions.js';

/** A person's own record. Nobody else is ever shown it. */
export const accountView = (user) => ({
  id: user.id,
  authSubject: user.authSubject,
  email: user.email,
  nickname: user.nickname,
  roles: user.roles,
  notifications: Object.fromEntries(
    NOTICE_SETTINGS.map((setting) => [setting, user.notifications[setting] !== false]),
  ),
  createdAt: user.createdAt,
});

export const readAccount = async (actor) => accountView(await User.findById(actor.id));

/** Sets the nickname, adds a role, or both. */
export const updateAccount = (context, actor, { nickname, role }) =>
  atomically(async () => {
    const user = await changeAccount(actor.id, {
      ...(nickname && { nickname }),
      ...(role && { $addToSet: { roles: role } }),
    });
    if (nickname && user.roles.includes('sharer')) await sharerChanged(context, actor.id);
    return accountView(user);
  });

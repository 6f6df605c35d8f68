import { onStoredElsewhere } from '../../utils/device/host';
import { vault } from '../../utils/storage/vault';
import { replaceToken, signOut } from './session';

/** A browser's tabs share one sign-in: its newer token after a password change, and its end. */
export const followOtherTabs = ({ userId, getToken }) =>
  onStoredElsewhere(async ({ key, newValue }) => {
    // Only signing out removes the user record. A token that expires leaves it.
    if (key === `account:${userId}:user` && newValue === null) return signOut();
    if (key !== 'device:session') return undefined;
    const saved = await vault.read();
    return saved?.userId === userId && getToken() ? replaceToken(saved.token) : undefined;
  });

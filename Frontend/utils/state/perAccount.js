/** Gives `of(account)`, which makes one thing for each signed-in account on first use. */
export function perAccount(create) {
  const made = new WeakMap();
  return (account) => made.get(account) ?? made.set(account, create(account)).get(account);
}

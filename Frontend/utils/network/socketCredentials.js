export const socketCredentials = (token) => ({
  extraHeaders: { Authorization: `Bearer ${token}` },
});

/** In a browser the refresh token is an HttpOnly cookie, which no script can read. */
export const refreshToken = {
  inCookie: true,
  read: async () => undefined,
  write: async () => {},
};

export const tokenInFragment = (fragment = ''): string | undefined =>
  new URLSearchParams(fragment.replace(/^#/, '')).get('token') || undefined;

/** Opens an invitation in the phone app. Its router drops a deep link's fragment, and this query reaches no server. */
export const appLink = (server: string, token: string): string =>
  `trades://join?${new URLSearchParams({ server, token })}`;

export interface ServerAddress {
  server: string;
  /** Present if the text was an invitation's link. */
  token?: string;
}

/** Reads a host name, any address on the server, or an invitation's link. */
export function readServerAddress(text: string): ServerAddress | undefined {
  const typed = text.trim();
  const address = typed.includes('://') ? typed : `https://${typed}`;
  if (!URL.canParse(address)) return undefined;
  const { protocol, username, origin, pathname, hash } = new URL(address);
  // An e-mail address, typed out of habit, would otherwise pass as its domain.
  if (!/^https?:$/.test(protocol) || username) return undefined;
  return { server: origin, token: pathname === '/join' ? tokenInFragment(hash) : undefined };
}

/** The server that this app came from. A phone app has none, and must be told. */
export const OWN_SERVER: string | undefined = undefined;

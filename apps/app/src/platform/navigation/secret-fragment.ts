/** The fragment of the link that opened this page. A phone's deep links have none. */
export const useSecretFragment = (): string => '';

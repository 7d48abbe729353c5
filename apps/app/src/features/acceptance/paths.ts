export const requestPath = (id?: string): string => `/acceptances/${id}`;

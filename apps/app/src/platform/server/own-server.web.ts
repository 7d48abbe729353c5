export const OWN_SERVER = location.origin;

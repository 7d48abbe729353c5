import type * as Web from './when-near.web';

export const WhenNear: typeof Web.WhenNear = ({ children }) => <>{children}</>;

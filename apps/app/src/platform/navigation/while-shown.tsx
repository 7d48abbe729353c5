/** A phone keeps the screens below the top one, for the swipe back. */
export { Fragment as WhileShown } from 'react';

export interface ActiveTab {
  /** `insecure`: a browser stores nothing for a page that came over plain HTTP from another machine. */
  status: 'asking' | 'active' | 'elsewhere' | 'insecure';
  takeOver(): void;
}

/** Whether this instance of the app may open the database. On a phone there is only one. */
export const useActiveTab = (): ActiveTab => ({ status: 'active', takeOver() {} });

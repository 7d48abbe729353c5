export const preferences = localStorage;

export const preferenceKeys = (): string[] => Object.keys(localStorage);

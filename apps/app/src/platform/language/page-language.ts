export function setPageLanguage(_language: string): void {}

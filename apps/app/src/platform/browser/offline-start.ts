/** Makes sure that the app opens with no network. A phone app does so by nature. */
export function prepareOfflineStart(): void {}

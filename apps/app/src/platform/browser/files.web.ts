/** Call it straight from a press: a tab that opens only once the address is known counts as a pop-up. */
export async function openFile(findUrl: () => Promise<string>): Promise<void> {
  const tab = window.open();
  if (!tab) return downloadFile(findUrl);
  try {
    tab.location.replace(await findUrl());
  } catch (failure) {
    tab.close();
    throw failure;
  }
}

export async function downloadFile(findUrl: () => Promise<string>): Promise<void> {
  Object.assign(document.createElement('a'), { href: await findUrl(), download: '' }).click();
}

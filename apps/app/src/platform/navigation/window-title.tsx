export const WindowTitle = (_: { title: string }) => null;

export const sheetPath = (id: string): string => `/measurements/${id}`;

export const sheetsPath = (projectId: string): string => `/projects/${projectId}?tab=measurements`;

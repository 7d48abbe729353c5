export const reportPath = (id: string): string => `/reports/${id}`;

export const reportsPath = (projectId: string): string => `/projects/${projectId}?tab=reports`;

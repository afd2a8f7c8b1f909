export const CATEGORY_ICONS = { project: 'folder', department: 'apartment' } as const;

export const drawings = {} as const;

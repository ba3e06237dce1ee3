export const appUpdate = {} as const;

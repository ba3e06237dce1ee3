export const idCheck = {} as const;

export const errors = {} as const;

export const fields = {} as const;

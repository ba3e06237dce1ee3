export const errors = {} as const;

export type FieldCodes = never;

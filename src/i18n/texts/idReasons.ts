export const idReasons = {} as const;

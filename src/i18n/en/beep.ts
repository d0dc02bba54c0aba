export const beep = {} as const;

/** A phone enlarges text by itself. */
export const browserTextScale: number = 1;

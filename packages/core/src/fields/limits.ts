export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2099;

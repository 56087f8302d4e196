export const SYNC_PROTOCOL_VERSION = 1;
export const MAX_PUSH_RECORDS = 1000;
export const MAX_PULL_RECORDS = 5000;
/** Nothing is filed in this year, so its books hold the standing records alone. */
export const NO_YEAR = 0;

export const MAX_WEEK_SHIFT_COUNT = 5000;
export const MAX_OPERATION_COUNT = 5000;
/** This many changed shifts, with their index entries, fit in the 10 MiB of a Firestore commit. */
export const SAVE_BATCH_SIZE = 1000;
/** A whole day, including the extra hour of a daylight-saving change. Range queries on `start` rely on this bound. */
export const MAX_SHIFT_HOURS = 25;
export const MAX_ROLE_LENGTH = 60;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_MANAGER_UNIT_COUNT = 10;
export const MAX_BONUS_DECISION_COUNT = 500;
export const MAX_LEAVE_DAY_COUNT = 366;
export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_SIGNED_PAGE_COUNT = 20;
/** firestore.rules states the same limit. */
export const MAX_SESSION_SECONDS = 7 * 24 * 60 * 60;

export const MAX_IMPORT_MEGABYTES = 50;

/** Applies to a file, and to the unpacked content of a ZIP. */
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** A month of 500 habits stays below Android's limit of 2 MB for one stored value. */
export const MAX_IMPORT_HABIT_COUNT = 500;

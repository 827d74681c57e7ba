/** Increment this when `analyzeLabel` can return other ids, so that saved scans are analyzed again. */
export const MATCHER_VERSION = 2;

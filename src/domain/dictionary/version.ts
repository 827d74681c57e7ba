/** Changes with every released edit of data/, so that saved scans are analyzed again. */
export const DICTIONARY_VERSION = '2027.01';

/** The longest label text, in UTF-16 code units, that the screens and the command line accept. */
export const MAX_LABEL_TEXT_LENGTH = 20_000;

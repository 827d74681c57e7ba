export const aiRead = {};

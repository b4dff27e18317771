export const shopping = {};

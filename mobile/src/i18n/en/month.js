export const month = {};

export const reuse = {};

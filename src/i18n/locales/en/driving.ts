export const driving = {};

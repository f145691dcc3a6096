export const planSettings = {};

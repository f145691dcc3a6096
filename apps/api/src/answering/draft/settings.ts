export const draftSettings = {};

// SKELETON
export const CREATE_IMPORTS = ``;

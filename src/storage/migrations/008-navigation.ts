// SKELETON
export const CREATE_NAVIGATION = ``;

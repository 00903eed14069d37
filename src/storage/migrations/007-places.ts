// SKELETON
export const CREATE_PLACES = ``;

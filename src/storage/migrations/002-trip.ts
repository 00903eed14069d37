// SKELETON
export const CREATE_TRIP = ``;

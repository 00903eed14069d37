// SKELETON
export const CREATE_REGIONS = ``;

// SKELETON
export interface Geocoder {}

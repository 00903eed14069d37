// SKELETON
export interface ContactPicker {}

// SKELETON
export interface GlassesTransport {}

export const HELSINKI = { lat: 60.1699, lon: 24.9384 };
export const TORRES_DEL_PAINE = { lat: -50.9423, lon: -73.4068 };

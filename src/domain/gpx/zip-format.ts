// From PKWARE's APPNOTE, section 4.3, which also gives the records' fields.

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
export const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
export const END_RECORD_SIGNATURE = 0x06054b50;
export const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

export const ENCRYPTED_FLAG = 0x0001;
export const DATA_DESCRIPTOR_FLAG = 0x0008;
export const UTF8_PATH_FLAG = 0x0800;

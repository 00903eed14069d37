export const CREATE_FIX_KEYS = `
  -- The fixes of the current trip that precede those in its snapshot. Spaces separate the keys of a block.
  CREATE TABLE fixKeyBlocks (id INTEGER PRIMARY KEY, fixKeys TEXT NOT NULL);
`;

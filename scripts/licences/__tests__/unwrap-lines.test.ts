import { unwrapLines } from "../unwrap-lines";

const FULL_LINE = "Permission is hereby granted, free of charge, to any person obtaining";

it.each(["\n", "\r\n"])("joins the lines of a paragraph that is wrapped with %j", (lineEnding) => {
  expect(unwrapLines(`${FULL_LINE}${lineEnding}a copy.`)).toBe(`${FULL_LINE} a copy.`);
});

it("joins a line that starts with the word Copyright but is no notice", () => {
  expect(unwrapLines(`${FULL_LINE}\nCopyright Holder.`)).toBe(`${FULL_LINE} Copyright Holder.`);
});

it.each([
  ["between paragraphs", `${FULL_LINE}\n\n${FULL_LINE}`],
  ["after a short title", `PREAMBLE\n${FULL_LINE}`],
  ["after a Markdown heading", `# ${FULL_LINE}\n${FULL_LINE}`],
  ["before a list item", `${FULL_LINE}\n* Redistributions of source code`],
  ["before a copyright notice", `${FULL_LINE}\nCopyright (c) 2020 Example`],
])("keeps the line break %s", (_position, text) => {
  expect(unwrapLines(text)).toBe(text);
});

it("removes indentation", () => {
  expect(unwrapLines("      Apache License\n   Version 2.0")).toBe("Apache License\nVersion 2.0");
});

it("replaces a horizontal rule with a paragraph break", () => {
  expect(unwrapLines("BSD License\n===========\n\nAll rights reserved.")).toBe("BSD License\n\nAll rights reserved.");
});

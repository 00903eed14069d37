/** Opens the browser's file chooser, and reads the chosen files. The result is empty when the user cancels. */
export async function chooseFiles({ multiple = false } = {}): Promise<{ name: string; bytes: Uint8Array }[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", multiple });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });

  const files = [...(input.files ?? [])];
  return Promise.all(files.map(async (file) => ({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) })));
}

import type { PickedFile } from "./files";

export function pickFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: ".csv,.tsv,.txt,.vcf,.vcard",
    });
    input.addEventListener("cancel", () => resolve(undefined));
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      resolve(file && { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) });
    });
    input.click();
  });
}

export function removeBriefFile(): void {}

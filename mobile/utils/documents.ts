import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { TextFile } from "../../core/contracts/standings";

export async function printPage(html: string) {
  // iOS reports a closed print dialog as a failure.
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}

/** Offers the file to the phone's share sheet, which can also save it. */
async function save({ fileName, content }: TextFile, type: { mimeType: string; UTI: string }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, type);
}

export const saveCsv = (file: TextFile) =>
  save(file, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });

export const saveText = (file: TextFile) =>
  save(file, { mimeType: "text/plain", UTI: "public.plain-text" });

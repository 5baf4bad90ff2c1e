/**
 * Says whether the text reached the clipboard. Plain http has no Clipboard API, and the library's
 * way round that focuses a hidden field, which an open sheet doesn't allow. This moves no focus.
 */
export async function copyText(text: string) {
  let filled = false;
  const fill = (event: ClipboardEvent) => {
    event.preventDefault();
    event.clipboardData?.setData("text/plain", text);
    filled = !!event.clipboardData;
  };
  // WebKit copies only while something is selected.
  const selected = Object.assign(document.createElement("span"), { textContent: "." });
  selected.style.cssText = "position: fixed; top: 0; opacity: 0";
  document.body.append(selected);
  getSelection()?.selectAllChildren(selected);
  document.addEventListener("copy", fill);
  const allowed = document.execCommand("copy");
  document.removeEventListener("copy", fill);
  selected.remove();
  return allowed && filled;
}

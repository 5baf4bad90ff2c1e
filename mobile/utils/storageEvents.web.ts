/** Tabs share one storage. Each follows the others' writes, or it would overwrite them. */
export function onStorageChangedElsewhere(key: string, listener: () => void) {
  window.addEventListener("storage", (event) => event.key === key && listener());
}

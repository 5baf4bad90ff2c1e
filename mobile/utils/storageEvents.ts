/** On a phone, only this app writes its storage. */
export function onStorageChangedElsewhere(_key: string, _listener: () => void) {}

/** Only a browser has controls that are not the app's own, and scripts that tap. */
export function coverSpot(_at: { x: number; y: number }, _extent: { ms: number; reach: number }) {}

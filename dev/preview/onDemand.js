// On the web, Metro fetches a module at its first import(), which fails once offline. Naming the module here
// puts it in the main bundle, as on the phone. Nothing calls this, so it still runs only on demand.
export const loadedOnDemand = () => [require('xlsx/xlsx.mjs')];

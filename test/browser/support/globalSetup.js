// Builds the web export once for the whole run. REUSE_EXPORT=1 keeps the last one, when only specs changed.
import { buildWebExport } from './webExport.js';

export default async function globalSetup() {
  if (!process.env.REUSE_EXPORT) await buildWebExport();
}

// The parts that the entry point hands in: database, token vault, fetch, files, ids, crash reports.
import { createContext, use } from 'react';

export const DeviceContext = createContext(null);

export const useDevice = () => use(DeviceContext);

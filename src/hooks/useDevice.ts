import { createContext, use } from 'react';
import type { Device } from '../types/device';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = (): Device => use(DeviceContext)!;

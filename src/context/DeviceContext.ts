import { createContext } from 'react';

import type { Device } from '@/services/device/device';

import { useRequiredContext } from './useRequiredContext';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}

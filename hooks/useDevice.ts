import type { Device } from '@/device/device';

import { requiredContext } from './requiredContext';

export const [DeviceProvider, useDevice] = requiredContext<Device>('device');

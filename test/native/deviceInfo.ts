import type * as Library from 'react-native-device-info';
import {getFreeBytes} from './reactNativeFs';

export const getFreeDiskStorage: typeof Library.getFreeDiskStorage = jest.fn(async () =>
  getFreeBytes(),
);
export const getPowerState: typeof Library.getPowerState = async () => ({lowPowerMode: false});
export const getTotalMemory: typeof Library.getTotalMemory = async () => 8_000_000_000;
export const getVersion: typeof Library.getVersion = () => '1.0.0';

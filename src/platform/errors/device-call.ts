import { refuse, type Result } from '@/domain/problem';
import type { DeviceFailure } from '@/domain/problems/device';

import { isStorageFull } from './free-space';
import { logError } from './log';

/** Runs a call to the device, and turns whatever it throws into a refusal. */
export async function callDevice<T>(
  failure: DeviceFailure,
  call: () => Promise<Result<T>>,
): Promise<Result<T>> {
  try {
    return await call();
  } catch (error) {
    logError(error);
    return refuse({ code: isStorageFull(error) ? 'storageFull' : failure });
  }
}

/** Guards one of the system's dialogs, which throws or hangs when it is opened twice. */
export function oneAtATime(): typeof callDevice {
  let isOpen = false;
  return async (failure, call) => {
    if (isOpen) return refuse({ code: 'dialogOpen' });
    isOpen = true;
    const result = await callDevice(failure, call);
    isOpen = false;
    return result;
  };
}

import { localDate } from '@parlark/rules/calendar';
import { useAccount } from '../contexts/appContexts';

/** Today's date at a course, or where the device is. */
export function useToday(timeZone: string | null = null): string {
  return localDate(useAccount().device.now(), timeZone);
}

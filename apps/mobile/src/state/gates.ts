import { analysesLeft } from '@menu-calories/core';
import { isPast } from 'date-fns/isPast';
import { isOffline } from '../device/network';
import { useEntitlement } from './entitlement';
import { useProfile } from './profile';

export type Gate = 'offline' | 'paywall' | 'plusUsedUp' | 'consent';

/** The first thing that stands between the diner and a new analysis. It sends no request. */
export async function checkGates(): Promise<Gate | null> {
  if (await isOffline()) return 'offline';
  const entitlement = useEntitlement.getState();
  // A count from a month that has ended says nothing about this one, so the server decides.
  const outdated = entitlement.periodEnd !== null && isPast(entitlement.periodEnd);
  if (analysesLeft(entitlement) === 0 && !outdated) return entitlement.isPlus ? 'plusUsedUp' : 'paywall';
  return useProfile.getState().aiConsent ? null : 'consent';
}

import { useState } from 'react';

import { FORECAST_LICENCE_URL } from '@/data/about';
import type { Settings } from '@/data/model';
import { openLink } from '@/services/links';
import { openPhoneSettings } from '@/services/location';
import { switchLocationOn } from '@/storage/actions/weather';
import { locationSwitchedOff, settingsChanged } from '@/storage/slices/settings';
import { useAppSelector, useAppDispatch } from './useStore';

export const useSetting = <Name extends keyof Settings>(name: Name) => useAppSelector((state) => state.settings[name]);

export function useChangeSettings() {
  const dispatch = useAppDispatch();
  return (changes: Partial<Settings>) => dispatch(settingsChanged(changes));
}

export function useLocationSwitch() {
  const dispatch = useAppDispatch();
  const enabled = useSetting('locationEnabled');
  const asked = useSetting('locationAsked');
  const [blocked, setBlocked] = useState(false);
  return {
    enabled,
    needsPermission: enabled && !asked,
    blocked,
    openPhoneSettings,
    async toggle() {
      if (enabled) dispatch(locationSwitchedOff());
      else setBlocked((await dispatch(switchLocationOn())) === 'blocked');
    },
  };
}

export const useLicenceLink = () => () => openLink(FORECAST_LICENCE_URL);

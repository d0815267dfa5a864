import { useState } from 'react';

import { getLastTap } from './lastTap';

/** Where the finger was when this component appeared, so that it can keep its buttons away from there. */
export const useFingerPosition = () => useState(() => getLastTap()?.point ?? null)[0];

import { useSetting } from '@/hooks/useSettings';
import { TodayPage } from './TodayPage';
import { WelcomePage } from './WelcomePage';

/** The welcome takes Today's place, so that Back from any first step leads to Today. */
export function FirstTabPage() {
  return useSetting('onboardingDone') ? <TodayPage /> : <WelcomePage />;
}

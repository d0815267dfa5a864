import { Page } from '@/components/layout/Page';
import { ClearAllData } from '@/components/settings/ClearAllData';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SharingSettings } from '@/components/settings/SharingSettings';
import { WeatherSettings } from '@/components/settings/WeatherSettings';
import { AppText } from '@/components/ui/AppText';

export function SettingsPage() {
  return (
    <Page back title="Settings">
      <WeatherSettings />
      <SharingSettings />
      <SettingsGroup title="Privacy">
        <AppText>
          Your activities, plans and check-ins stay on this device. There are no accounts and no analytics.
        </AppText>
        <AppText>They are not backed up, so they do not survive an uninstall or a move to a new phone.</AppText>
        <AppText>
          With weather on, your rough location (to about 1 km) goes to MET Norway, which also sees this device’s
          internet address and the app’s name.
        </AppText>
        <ClearAllData />
      </SettingsGroup>
    </Page>
  );
}

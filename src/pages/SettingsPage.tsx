import { Page } from '@/components/common/Page';
import { Words } from '@/components/common/Words';
import { ClearAllData } from '@/components/settings/ClearAllData';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SharingSettings } from '@/components/settings/SharingSettings';
import { WeatherSettings } from '@/components/settings/WeatherSettings';

export function SettingsPage() {
  return (
    <Page back title="Settings">
      <WeatherSettings />
      <SharingSettings />
      <SettingsGroup title="Privacy">
        <Words>Your activities, plans and check-ins stay on this device. There are no accounts and no analytics.</Words>
        <Words>They are not backed up, so they do not survive an uninstall or a move to a new phone.</Words>
        <Words>
          With weather on, your rough location (to about 1 km) goes to MET Norway, which also sees this device’s
          internet address and the app’s name.
        </Words>
        <ClearAllData />
      </SettingsGroup>
    </Page>
  );
}

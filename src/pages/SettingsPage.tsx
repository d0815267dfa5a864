import { LastCopy } from '@/components/copies/LastCopy';
import { RestoreCopyButton } from '@/components/copies/RestoreCopyButton';
import { SaveCopyButton } from '@/components/copies/SaveCopyButton';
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
      <SettingsGroup title="Your data">
        <AppText>
          Your data does not survive an uninstall or a move to a new phone, unless you save a copy. Keep it somewhere
          else, and restore it here afterwards.
        </AppText>
        <SaveCopyButton />
        <RestoreCopyButton variant="outline" />
        <LastCopy />
      </SettingsGroup>
      <SettingsGroup title="Privacy">
        <AppText>
          Your activities, plans and check-ins stay on this device. There are no accounts and no analytics.
        </AppText>

        <AppText>
          With weather on, your rough location (to about 1 km) goes to MET Norway, which also sees this device’s
          internet address and the app’s name.
        </AppText>
        <ClearAllData />
      </SettingsGroup>
    </Page>
  );
}

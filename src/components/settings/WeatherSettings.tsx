import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ForecastCredit } from '@/components/weather/ForecastCredit';
import { useChangeSettings, useLocationSwitch, useSetting } from '@/hooks/useSettings';
import { SettingsGroup } from './SettingsGroup';

export function WeatherSettings() {
  const location = useLocationSwitch();
  const unit = useSetting('unit');
  const change = useChangeSettings();
  return (
    <SettingsGroup title="Weather">
      <SwitchRow label="Use my location" value={location.enabled} onValueChange={location.toggle} />
      {location.needsPermission && location.blocked && (
        <>
          <AppText>Your phone is blocking location for this app. Allow it there first.</AppText>
          <Button variant="outline" onPress={location.openPhoneSettings}>
            Open phone settings
          </Button>
        </>
      )}
      {location.needsPermission && <AppText>Tap the weather card on Today to allow location.</AppText>}
      <ChipGroup
        label="Temperature"
        options={['C', 'F'] as const}
        labelOf={(option) => (option === 'C' ? '°C Celsius' : '°F Fahrenheit')}
        chosen={unit}
        onChoose={(option) => change({ unit: option })}
      />
      <ForecastCredit />
    </SettingsGroup>
  );
}

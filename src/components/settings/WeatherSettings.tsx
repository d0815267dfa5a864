import { ChoiceGroup } from '@/components/common/Choice';
import { Pill } from '@/components/common/Pill';
import { Toggle } from '@/components/common/Toggle';
import { Words } from '@/components/common/Words';
import { ForecastCredit } from '@/components/weather/ForecastCredit';
import { useChangeSettings, useLocationSwitch, useSetting } from '@/hooks/useSettings';
import { SettingsGroup } from './SettingsGroup';

export function WeatherSettings() {
  const location = useLocationSwitch();
  const unit = useSetting('unit');
  const change = useChangeSettings();
  return (
    <SettingsGroup title="Weather">
      <Toggle label="Use my location" on={location.enabled} onToggle={location.toggle} />
      {location.needsPermission && location.blocked && (
        <>
          <Words>Your phone is blocking location for this app. Allow it there first.</Words>
          <Pill kind="outline" onPress={location.openPhoneSettings}>
            Open phone settings
          </Pill>
        </>
      )}
      {location.needsPermission && <Words>Tap the weather card on Today to allow location.</Words>}
      <ChoiceGroup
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

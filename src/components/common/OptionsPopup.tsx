import type { GlyphName } from './Glyph';
import { Pill } from './Pill';
import { Popup } from './Popup';

export interface Option {
  label: string;
  icon: GlyphName;
  danger?: boolean;
  onPress: () => void;
}

type Props = { title: string; options: (Option | false)[]; onClose: () => void };

/** A row's menu. Choosing an option closes it. */
export function OptionsPopup({ title, options, onClose }: Props) {
  return (
    <Popup title={title} onClose={onClose}>
      {options.map(
        (option) =>
          option && (
            <Pill
              key={option.label}
              kind={option.danger ? 'danger' : 'outline'}
              icon={option.icon}
              onPress={() => {
                onClose();
                option.onPress();
              }}
            >
              {option.label}
            </Pill>
          ),
      )}
      <Pill onPress={onClose}>Close</Pill>
    </Popup>
  );
}

import { useState } from 'react';

import { useAnnounce } from '@/hooks/useAnnouncements';
import { joined } from '@/logic/words';
import type { GlyphName } from './Glyph';
import { Pill } from './Pill';
import { Popup } from './Popup';
import { Answers, type Asked } from './Question';

export interface Option {
  label: string;
  icon: GlyphName;
  onPress: () => void;
}

type Props = { title: string; options: (Option | false)[]; removal: Asked; onClose: () => void };

/** A row's menu. Removing asks in the same dialog, as iOS can fail to open one while another closes. */
export function OptionsPopup({ title, options, removal, onClose }: Props) {
  const [asking, setAsking] = useState(false);
  useAnnounce(asking && joined([removal.title, removal.emphasis, removal.detail], ' '));
  if (asking) {
    return (
      <Popup title={removal.title} onClose={onClose}>
        <Answers {...removal} onKeep={onClose} />
      </Popup>
    );
  }
  return (
    <Popup title={title} onClose={onClose}>
      {options.map(
        (option) =>
          option && (
            <Pill
              key={option.label}
              kind="outline"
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
      <Pill kind="danger" icon="trash-outline" onPress={() => setAsking(true)}>
        {removal.dangerLabel}
      </Pill>
      <Pill onPress={onClose}>Close</Pill>
    </Popup>
  );
}

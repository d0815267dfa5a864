import { useState } from 'react';

import { Pill } from '@/components/common/Pill';
import { Popup } from '@/components/common/Popup';
import { Words } from '@/components/common/Words';
import type { Day } from '@/data/model';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { useShare } from '@/hooks/useShare';

type Props = { day: Day; disabled: boolean };

export function ShareButton({ day, disabled }: Props) {
  const { share, textToCopy, copy, dismiss } = useShare(day);
  const [result, setResult] = useState<string>();
  useAnnounce(result);

  async function onCopy(text: string) {
    setResult((await copy(text)) ? 'Copied. Paste it into any message.' : 'Not copied. Select the text and copy it.');
  }

  function onClose() {
    setResult(undefined);
    dismiss();
  }

  return (
    <>
      <Pill kind="header" icon="share-outline" disabled={disabled} onPress={share}>
        Share
      </Pill>
      {textToCopy !== null && (
        <Popup title="Share this plan" onClose={onClose}>
          <Words selectable>{textToCopy}</Words>
          <Pill icon="copy-outline" onPress={() => onCopy(textToCopy)}>
            Copy
          </Pill>
          {result && <Words variant="strong">{result}</Words>}
          <Pill kind="outline" onPress={onClose}>
            Close
          </Pill>
        </Popup>
      )}
    </>
  );
}

import { useState } from 'react';

import { Dialog } from '@/components/dialogs/Dialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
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
      <Button variant="header" icon="share-outline" disabled={disabled} onPress={share}>
        Share
      </Button>
      {textToCopy !== null && (
        <Dialog title="Share this plan" onClose={onClose}>
          <AppText selectable>{textToCopy}</AppText>
          <Button icon="copy-outline" onPress={() => onCopy(textToCopy)}>
            Copy
          </Button>
          {result && <AppText variant="strong">{result}</AppText>}
          <Button variant="outline" onPress={onClose}>
            Close
          </Button>
        </Dialog>
      )}
    </>
  );
}

import { Dialog } from '@/components/dialogs/Dialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocalTime } from '@/hooks/useClock';
import { useRestoreCopy } from '@/hooks/useCopies';
import { dateAndTime } from '@/logic/days';
import { describeRecords } from '@/logic/plannerData';
import { LastCopy } from './LastCopy';
import { SaveCopyAction } from './SaveCopyAction';

type Props = { variant: 'outline' | 'text' };

export function RestoreCopyButton({ variant }: Props) {
  const { copy, progress, error, choose, restore, close } = useRestoreCopy();
  const localTime = useLocalTime();
  const busy = progress !== null && (copy ? 'Restoring your copy' : 'Checking the file');
  return (
    <>
      <Button variant={variant} onPress={choose}>
        Restore from a copy
      </Button>
      {(copy || busy || error) && (
        <Dialog title={busy || (error ? 'Not restored' : 'Restore this copy?')} onClose={() => busy || close()}>
          {busy && <ProgressBar label={busy} value={progress} max={1} />}
          <ErrorText>{error}</ErrorText>
          {error && <Button onPress={close}>Close</Button>}
          {copy && !busy && !error && (
            <>
              <AppText variant="strong">{`It holds ${describeRecords(copy.data)}.`}</AppText>
              {!Number.isNaN(copy.savedAt) && <AppText>{`Saved ${dateAndTime(localTime(copy.savedAt))}.`}</AppText>}
              {copy.damaged !== '' && (
                <AppText>{`Partly damaged: ${copy.damaged}. The rest will be restored.`}</AppText>
              )}
              {copy.replaces && (
                <>
                  <AppText variant="strong">{`It will replace everything on this device: ${copy.replaces}.`}</AppText>
                  <Card fill="callout">
                    <SaveCopyAction label="Save a copy first" variant="outline" onSaved={() => {}} />
                    <LastCopy />
                  </Card>
                </>
              )}
              <Button variant={copy.replaces ? 'primary' : 'outline'} onPress={close}>
                {copy.replaces ? 'Keep what I have' : 'Cancel'}
              </Button>
              <Button variant={copy.replaces ? 'danger' : 'primary'} onPress={restore}>
                Restore
              </Button>
            </>
          )}
        </Dialog>
      )}
    </>
  );
}

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { useSaveCopy } from '@/hooks/useCopies';

type Props = { label: string; variant?: 'primary' | 'outline'; onSaved: () => void };

/** What a copy holds, and the button that makes one. */
export function SaveCopyAction({ label, variant, onSaved }: Props) {
  const { progress, error, save } = useSaveCopy();
  useAnnounce(progress !== null && 'Making the copy');
  return (
    <>
      <AppText>The file holds everything, your notes too, and it is not locked. Anyone who has it can read it.</AppText>
      <Button variant={variant} disabled={progress !== null} onPress={() => save(onSaved)}>
        {label}
      </Button>
      {progress !== null && <ProgressBar label="Making the copy" value={progress} max={1} />}
      <ErrorText>{error}</ErrorText>
    </>
  );
}

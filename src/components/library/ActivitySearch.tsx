import { TextField } from '@/components/ui/TextField';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { counted } from '@/logic/words';

type Props = { query: string; found: number; onChange: (query: string) => void };

export function ActivitySearch({ query, found, onChange }: Props) {
  useAnnounceChanges(`${counted(found, 'activity', 'activities')} listed`);
  return <TextField label="Search" value={query} onChangeText={onChange} autoCorrect={false} enterKeyHint="search" />;
}

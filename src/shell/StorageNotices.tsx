import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { useNavigate } from '@/hooks/useNavigate';
import { useAskBeforeUnload, useDamageNotice, useStoredData } from '@/hooks/useStoredData';
import { gap, layoutStyles } from '@/theme/tokens';

type Props = { message: string; children: ReactNode };

function Notice({ message, children }: Props) {
  useAnnounce(message);
  return (
    <Card fill="warning">
      <AppText variant="strong">{message}</AppText>
      <Row>{children}</Row>
    </Card>
  );
}

function MakeRoomButton() {
  return <Button onPress={useNavigate().makeRoom}>Make room</Button>;
}

export function StorageNotices() {
  const { unsaved, nearlyFull, save } = useStoredData();
  const damage = useDamageNotice();

  const [putOff, setPutOff] = useState(false);
  const filling = nearlyFull && !unsaved && !putOff;
  useAskBeforeUnload(unsaved);
  if (!unsaved && !filling && !damage.titles) return null;
  return (
    <ScrollView style={styles.notices} contentContainerStyle={[layoutStyles.column, styles.content]}>
      {unsaved && (
        <Notice
          message={`Your latest changes are not saved yet. ${nearlyFull ? 'The planner’s storage is full.' : 'Keep the app open and it will keep trying.'}`}
        >
          <MakeRoomButton />
          <Button variant="outline" onPress={save}>
            Try saving again
          </Button>
        </Notice>
      )}
      {filling && (
        <Notice message="The planner’s storage on this device is nearly full.">
          <MakeRoomButton />
          <Button variant="outline" onPress={() => setPutOff(true)}>
            Later
          </Button>
        </Notice>
      )}
      {damage.titles !== '' && (
        <Notice
          message={`Partly damaged: ${damage.titles}. All that could be read is here. The original text is kept, and goes into your next copy.`}
        >
          <Button onPress={damage.dismiss}>OK</Button>
        </Notice>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { gap: gap.sm, paddingVertical: gap.sm },
});

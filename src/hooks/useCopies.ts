import { useState } from 'react';

import { describeRecords, hasRecords } from '@/logic/plannerData';
import { currentDay, timestamp } from '@/services/clock';
import { readPickedFile, shareFile, type PickedFile } from '@/services/files';
import { BadCopy, NOT_A_COPY, readCopy, writeCopy, type Copy } from '@/storage/persistence/copy';
import { deviceStateChanged } from '@/storage/slices/device';
import { useAppSelector, useAppStore } from './useStore';
import { useStoredData } from './useStoredData';

const MAX_COPY_MB = 64;

export function useSaveCopy() {
  const store = useAppStore();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string>();

  async function share() {
    const savedAt = timestamp();
    // From the store, not from storage, so that the copy holds unsaved changes too.
    const text = await writeCopy(store.getState(), savedAt, setProgress);
    await shareFile(`day-planner-${currentDay()}.json`, text);
    store.dispatch(deviceStateChanged({ lastCopyAt: savedAt }));
  }

  return {
    progress,
    error,
    save(onSaved: () => void) {
      setError(undefined);
      share()
        .then(onSaved, () => setError('The copy could not be made. Free some space on the device and try again.'))
        .finally(() => setProgress(null));
    },
  };
}

export const useLastCopyAt = () => useAppSelector((state) => state.device.lastCopyAt);

export function useRestoreCopy() {
  const store = useAppStore();
  const { restore } = useStoredData();
  const [copy, setCopy] = useState<Copy & { replaces: string | false }>();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string>();

  async function check(file: PickedFile) {
    if (file.size > MAX_COPY_MB * 1024 * 1024)
      throw new BadCopy(`That file is over ${MAX_COPY_MB} MB, which is too large to be a copy.`);
    setProgress(0);
    // iOS refuses to read as text a file that is not.
    const text = await file.text().catch(() => Promise.reject(new BadCopy(NOT_A_COPY)));
    const current = store.getState();
    return { ...readCopy(text, current), replaces: hasRecords(current) && describeRecords(current) };
  }

  function run(work: Promise<unknown>, otherwise: string) {
    setError(undefined);
    work
      .catch((cause: unknown) =>
        setError(`${cause instanceof BadCopy ? cause.message : otherwise} Nothing was changed.`),
      )
      .finally(() => setProgress(null));
  }

  return {
    /** The file that was chosen, once all of it is checked. */
    copy,
    progress,
    error,
    choose: () => run(readPickedFile(check).then(setCopy), 'That file could not be opened.'),
    restore: () =>
      copy && run(restore(copy.data, setProgress), 'This device has no room for that copy beside what it holds now.'),
    close() {
      setCopy(undefined);
      setError(undefined);
    },
  };
}

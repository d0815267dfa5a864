/** Takes how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const STEPS_PER_REPORT = 12;

/** Works through a list, stopping now and then so that the screen can show how far it has got. */
export async function eachWithProgress<T>(list: readonly T[], onProgress: OnProgress, work: (entry: T) => unknown) {
  for (const [index, entry] of list.entries()) {
    if (index % STEPS_PER_REPORT === 0) {
      onProgress(index / list.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    await work(entry);
  }
}

import { SingleBar } from 'cli-progress';

const START_DELAY_MS = 1_000;

/** Shows a progress bar on stderr once `work` has run for a second. A log gets plain lines. */
export async function showProgress<Result>(
  label: string,
  work: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const startTime = performance.now();
  const bar = new SingleBar({
    format: '{bar} {percentage}% {label}',
    clearOnComplete: true,
    noTTYOutput: true,
  });
  try {
    return await work((fraction) => {
      if (bar.isActive) bar.update(fraction);
      else if (performance.now() - startTime > START_DELAY_MS) bar.start(1, fraction, { label });
    });
  } finally {
    bar.stop();
  }
}

import { Presets, SingleBar } from 'cli-progress';

/** Shows a bar while the work runs, where stderr is a terminal. */
export const withProgress = async <T>(
  label: string,
  total: number,
  work: (advance: (amount: number) => void) => Promise<T>,
): Promise<T> => {
  const bar = new SingleBar(
    {
      format: `${label} {bar} {percentage}%, {eta_formatted} left`,
      etaBuffer: 200,
      clearOnComplete: true,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  bar.start(total, 0);
  return work(amount => bar.increment(amount)).finally(() => bar.stop());
};

import { priceInput, requiredTextInput } from '../input/form-types';
import { workerFields, type WorkerFields } from '../records/worker';

/** White text has a contrast of at least 4.5 on each. */
export const WORKER_COLORS = [
  { name: 'blue', value: '#2563EB' },
  { name: 'orange', value: '#C2500A' },
  { name: 'green', value: '#15803D' },
  { name: 'purple', value: '#8B3FE0' },
  { name: 'teal', value: '#0E7F8F' },
  { name: 'pink', value: '#CE2C7A' },
  { name: 'brown', value: '#8F6A1E' },
  { name: 'gray', value: '#64748B' },
] as const;

export const workerForm = workerFields.merge({ name: requiredTextInput, hourlyRate: priceInput });

/** Returns the first of the colours that the fewest `workers` have. */
export function suggestWorkerColor(workers: WorkerFields[]): string {
  const countWorkers = (color: string): number =>
    workers.filter((worker) => worker.color === color).length;
  return WORKER_COLORS.map((color): string => color.value).reduce((bestColor, color) =>
    countWorkers(color) < countWorkers(bestColor) ? color : bestColor,
  );
}

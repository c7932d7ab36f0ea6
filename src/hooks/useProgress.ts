import { progressOf, type Progress } from '@/rules/map/progress';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';

export function useProgress(): Progress {
  const catalog = useContent(content => content.catalog);
  const records = useLogbook(logbook => logbook.records);
  return progressOf(catalog, records);
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { ArenaRow } from '@/components/arenas/ArenaRow';
import { PickerHeading } from '@/components/pickers/PickerSheet';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { arenasToVisit } from '@/rules/map/upcomingGames';
import { useContent } from '@/stores/content';
import type { RootRoutes } from '@/type/navigation';

/** An address that names no region or division gives the whole country. */
function useCollection(goal: string) {
  const { t } = useTranslation();
  const progress = useProgress();
  const tally = progress.regions.find(
    ({ region }) => `region-${region}` === goal,
  );
  if (tally) {
    return { ...tally, name: t(`arenas.regions.${tally.region}`) };
  }
  return goal === 'top-division'
    ? { ...progress.topDivision, name: t('map.topDivision') }
    : { ...progress, name: t('tabs.Arenas') };
}

export function ArenasToVisit({
  route,
}: NativeStackScreenProps<RootRoutes, 'ArenasToVisit'>) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const catalog = useContent(content => content.catalog);
  const collection = useCollection(route.params.goal);
  const missing = arenasToVisit(collection, catalog, useToday());
  return (
    <Screen testID="arenas-to-visit" title={collection.name}>
      <NeedsContent>
        {missing.length === 0 ? (
          <EmptyState icon={Trophy} title={t('map.toVisit.done')} />
        ) : (
          <List
            data={missing}
            keyExtractor={({ arena }) => arena.id}
            ListHeaderComponent={
              <PickerHeading>
                {t('map.toVisit.left', { count: missing.length })}
              </PickerHeading>
            }
            renderItem={({ item: { arena, nextGameOn } }) => (
              <ArenaRow
                arena={arena}
                note={
                  nextGameOn
                    ? t('map.toVisit.nextGame', {
                        day: dates.short(nextGameOn),
                      })
                    : t('map.toVisit.noGame')
                }
              />
            )}
          />
        )}
      </NeedsContent>
    </Screen>
  );
}

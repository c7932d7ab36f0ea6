import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ArenaPicker } from '@/components/pickers/ArenaPicker';
import { PickerHeading } from '@/components/pickers/PickerSheet';
import { TeamPicker } from '@/components/pickers/TeamPicker';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDateFormat } from '@/hooks/useDateFormat';
import { COMPETITIONS } from '@/rules/schedule/findGames';
import {
  monthsOf,
  SIDES,
  type ScheduleFilters,
} from '@/rules/schedule/scheduleFilters';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

export type FilterName = Exclude<keyof ScheduleFilters, 'view'>;

type Props = {
  name: FilterName;
  filters: ScheduleFilters;
  /** Teams go by the names that they had then. */
  dayInSeason: string | null;
  onChoose: (choice: Partial<ScheduleFilters>) => void;
  onClose: () => void;
};

/** The choices of one filter. */
export function FilterSheet(props: Props) {
  const { name, filters, dayInSeason, onChoose, onClose } = props;
  const { t } = useTranslation();
  const dates = useDateFormat();
  const gamesBySeason = useContent(state => state.catalog.gamesBySeason);
  const seasons = [...gamesBySeason].reverse();
  const title = t(`schedule.filter.${name}`);
  const all = t(`schedule.all.${name}`);

  if (name === 'team') {
    return (
      <TeamPicker
        title={title}
        selectedId={filters.team}
        day={dayInSeason}
        none={{ label: all, onPick: () => onChoose({ team: null }) }}
        onPick={team => onChoose({ team })}
        onClose={onClose}
      />
    );
  }

  if (name === 'arena') {
    return (
      <ArenaPicker
        title={title}
        homeTeamId={filters.team}
        day={dayInSeason}
        none={{ label: all, onPick: () => onChoose({ arena: null }) }}
        onPick={arena => onChoose({ arena })}
        onClose={onClose}
      />
    );
  }

  const radio = (value: string | null) =>
    ({
      role: 'radio',
      'aria-checked': filters[name] === value,
      onPress: () => onChoose({ [name]: value }),
    }) as const;
  const row = (value: string | null, label: string) => (
    <ListRow
      key={value}
      label={label}
      trailing={filters[name] === value && <Check color={palette.link} />}
      {...radio(value)}
    />
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        role="radiogroup"
        aria-label={title}>
        {row(null, all)}
        {name === 'season' && seasons.map(([season]) => row(season, season))}
        {name === 'side' &&
          SIDES.map(side => row(side, t(`schedule.side.${side}`)))}
        {name === 'competition' &&
          COMPETITIONS.map(kind =>
            row(kind, t(`schedule.competition.${kind}`)),
          )}
        {name === 'month' &&
          seasons
            .filter(([season]) => season === (filters.season ?? season))
            .map(([season, games]) => (
              <View key={season}>
                <PickerHeading>{season}</PickerHeading>
                <View style={styles.months}>
                  {monthsOf(games).map(month => (
                    <Chip
                      key={month}
                      label={dates.month(month)}
                      selected={month === filters.month}
                      style={styles.month}
                      {...radio(month)}
                    />
                  ))}
                </View>
              </View>
            ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.md,
  },
  month: { minWidth: '33.3%', paddingHorizontal: space.xs },
});

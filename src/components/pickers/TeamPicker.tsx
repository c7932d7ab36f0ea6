import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ListRow } from '@/components/ui/ListRow';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { searchTeams } from '@/rules/search/searchByName';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import { groupBy } from '@/utils/collections';

import { NearestNote } from './NearestNote';
import { PickerHeading, PickerSheet } from './PickerSheet';
import { TypedNameRow } from './TypedNameRow';

type Props = {
  title: string;
  selectedId: string | null;
  /** Teams are shown under the names that they had on that day. */
  day?: string | null;
  /** Also takes a typed name, and lists the teams outside the content that records name. */
  acceptsTyped?: boolean;
  /** A first row that chooses no team, such as "All teams". */
  none?: { label: string; onPick: () => void };
  onPick: (teamId: string) => void;
  onClose: () => void;
};

const GROUPS = [
  'favourite',
  'premier',
  'one',
  'next',
  'national',
  'other',
] as const;

const FOUR_COLUMNS_FROM = 375;

const JERSEY =
  'M8 2h4c0 3 1.5 5 4 5s4-2 4-5h4c0 5 1 8 3 10v18H5V12c2-2 3-5 3-10z';

export function TeamPicker(props: Props) {
  const { title, acceptsTyped, none, onPick, onClose } = props;
  const { t } = useTranslation();
  const { directory } = useNames();
  const published = useContent(state => state.catalog.teams);
  const records = useLogbook(logbook => logbook.records);
  const favouriteId = useSettings(settings => settings.favouriteTeamId);
  const [query, setQuery] = useState('');

  const teams = useMemo(() => {
    const recorded = acceptsTyped
      ? [...records.values()].flatMap(row => [row.homeTeamId, row.awayTeamId])
      : [];
    return [...new Set([...published.keys(), ...recorded])].map(directory.team);
  }, [published, records, acceptsTyped, directory]);

  const { items: found, nearest } = searchTeams(teams, query);
  const groups = groupBy(found, ({ id }) =>
    id === favouriteId
      ? 'favourite'
      : (GROUPS.find(group => group === published.get(id)?.league) ?? 'other'),
  );

  const typedName = acceptsTyped && (
    <TypedNameRow query={query} found={found} onPick={onPick} />
  );

  return (
    <PickerSheet
      title={title}
      searchLabel={t(
        acceptsTyped ? 'pickers.searchOrTypeTeam' : 'pickers.searchTeams',
      )}
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {none && !query && (
          <ListRow label={none.label} trailing={null} onPress={none.onPick} />
        )}
        {nearest.length > 0 && typedName}
        <NearestNote names={nearest} />
        {GROUPS.filter(group => groups.has(group)).map(group => (
          <View key={group}>
            <PickerHeading>{t(`pickers.league.${group}`)}</PickerHeading>
            <View style={styles.grid}>
              {groups.get(group)?.map(({ id }) => (
                <TeamTile key={id} id={id} {...props} />
              ))}
            </View>
          </View>
        ))}
        {nearest.length === 0 && typedName}
        {found.length === 0 && !(acceptsTyped && query) && (
          <PickerHeading>
            {t(acceptsTyped ? 'pickers.typeAName' : 'pickers.noTeams')}
          </PickerHeading>
        )}
      </ScrollView>
    </PickerSheet>
  );
}

function TeamTile({ id, day, selectedId, onPick }: Props & { id: string }) {
  const team = useNames().team(id, day);
  const selected = id === selectedId;
  const narrow = useWindowDimensions().width < FOUR_COLUMNS_FROM;
  return (
    <View style={[styles.slot, narrow && styles.third]}>
      <Tap
        testID={`team-option-${id}`}
        role="radio"
        aria-checked={selected}
        aria-label={team.full}
        onPress={() => onPick(id)}
        style={[styles.tile, selected && styles.selected]}>
        <Svg width={32} height={32} viewBox="0 0 32 32">
          <Path d={JERSEY} fill={team.colour} />
        </Svg>
        <Text
          centred
          variant="caption"
          colour={palette.ink}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.name}>
          {team.short}
        </Text>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md },
  slot: { width: '25%', padding: 3 },
  third: { width: '33.3%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 76,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  name: { alignSelf: 'stretch' },
  selected: { backgroundColor: palette.softGreen, borderColor: palette.link },
});

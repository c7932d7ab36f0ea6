import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FavouriteTeamPicker } from '@/components/pickers/FavouriteTeamPicker';
import { HomePicker } from '@/components/pickers/HomePicker';
import { Button } from '@/components/ui/Button';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import type { TeamRecord, Travel } from '@/rules/stats/stats';
import { space } from '@/style/tokens';

import { useNumberFormat } from './useNumberFormat';

export function DistanceNote({ travel }: { travel: Travel | null }) {
  const { t } = useTranslation();
  const words = useNumberFormat();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Note testID="stats-distance" tilt={-1.5} title={t('stats.distance')}>
        {!travel ? (
          <Offer label={t('stats.setHome')} onPress={() => setPicking(true)} />
        ) : travel.km === null ? (
          <Remark>{t('stats.noPositions')}</Remark>
        ) : (
          <>
            <Figure value={words.km(travel.km)} unit=" km" />
            <Remark>{t('stats.trips', { count: travel.trips })}</Remark>
          </>
        )}
      </Note>
      {picking && <HomePicker onClose={() => setPicking(false)} />}
    </>
  );
}

export function WinRateNote({ team }: { team: TeamRecord | null }) {
  const { t } = useTranslation();
  const words = useNumberFormat();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Note testID="stats-win-rate" tilt={1.5} title={t('stats.winRate')}>
        {!team ? (
          <Offer label={t('stats.setTeam')} onPress={() => setPicking(true)} />
        ) : team.winRate === null ? (
          <Remark>{t('stats.noScores')}</Remark>
        ) : (
          <>
            <Figure value={(100 * team.winRate).toFixed(1)} unit="%" />
            <Remark>{words.tally(team.overall)}</Remark>
          </>
        )}
      </Note>
      {picking && <FavouriteTeamPicker onClose={() => setPicking(false)} />}
    </>
  );
}

type NoteProps = {
  testID: string;
  tilt: number;
  title: string;
  children: ReactNode;
};

function Note({ title, children, ...note }: NoteProps) {
  return (
    <StickyNote {...note} style={styles.note}>
      <Text centred variant="hand">
        {title}
      </Text>
      {children}
    </StickyNote>
  );
}

const LONG_FIGURE = 5;

function Figure({ value, unit }: { value: string; unit: string }) {
  return (
    <Text
      centred
      variant="handLarge"
      maxFontSizeMultiplier={1}
      style={value.length > LONG_FIGURE && styles.long}>
      {value}
      <Text variant="hand">{unit}</Text>
    </Text>
  );
}

function Remark({ children }: { children: string }) {
  return (
    <Text centred variant="secondary">
      {children}
    </Text>
  );
}

function Offer(props: { label: string; onPress: () => void }) {
  return <Button compact {...props} style={styles.offer} />;
}

const styles = StyleSheet.create({
  note: {
    flex: 1,
    minHeight: 120,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  long: { fontSize: 26 },
  offer: { marginTop: space.sm },
});

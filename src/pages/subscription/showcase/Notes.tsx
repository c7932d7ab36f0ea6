import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { space } from '@/style/tokens';
import type { GameRecord, Photo } from '@/type/logbook';

import { Print } from './Print';
import { Spread } from './Spread';

type Sized = { height: number };

/** How many records and photos a backup would hold. */
export function BackupNote({
  records,
  height,
}: Sized & { records: GameRecord[] }) {
  const { t } = useTranslation();
  const photos = records.flatMap(record => record.photos);
  const counts = { records: records.length, photos: photos.length };
  const held = (['records', 'photos'] as const).filter(
    name => counts[name] > 0,
  );
  return (
    <Note height={height} photos={photos}>
      {held.map(name => (
        <Figure
          key={name}
          size={height * 0.2}
          value={counts[name].toLocaleString('ja-JP')}
          label={t(`subscription.showcase.${name}`, { count: counts[name] })}
        />
      ))}
      {held.length === 0 && (
        <Text
          variant="hand"
          allowFontScaling={false}
          style={{ fontSize: height * 0.11, lineHeight: height * 0.16 }}>
          {t('subscription.showcase.newPhone')}
        </Text>
      )}
    </Note>
  );
}

/** The figures that a first record would fill in. */
export function BlankStatsNote({ height }: Sized) {
  const { t } = useTranslation();
  const size = height * 0.15;
  return (
    <Note height={height} photos={[]}>
      <Figure
        size={size}
        value="? %"
        label={t('subscription.showcase.winRate')}
      />
      <Figure
        size={size}
        value="? km"
        label={t('subscription.showcase.distance')}
      />
    </Note>
  );
}

/** A sticky note between two photos. */
function Note({
  height,
  photos,
  children,
}: Sized & { photos: Photo[]; children: ReactNode }) {
  const side = Math.round(height * 0.72);
  const note = (
    <StickyNote
      accessible
      style={[styles.note, { minWidth: side, minHeight: side }]}>
      {children}
    </StickyNote>
  );
  return (
    <Spread
      renderItem={at =>
        at === 0 ? note : <Print width={side * 0.9} photo={photos[at - 1]} />
      }
    />
  );
}

type FigureProps = { size: number; value: string; label: string };

function Figure({ size, value, label }: FigureProps) {
  return (
    <View style={styles.figure}>
      <Text
        variant="score"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.2 }}>
        {value}{' '}
      </Text>
      <Text variant="hand" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
  figure: { flexDirection: 'row', alignItems: 'baseline' },
});

import Accessibility from 'lucide-react-native/icons/accessibility';
import Armchair from 'lucide-react-native/icons/armchair';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Arena } from '@contract/content';

import { StickyNote } from '@/components/ui/StickyNote';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { inLanguage } from '@/rules/content/directory';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

const FACTS = [
  { name: 'capacity', Glyph: Armchair },
  { name: 'access', Glyph: TrainFront },
  { name: 'parking', Glyph: SquareParking },
  { name: 'barrierFree', Glyph: Accessibility },
] as const;

type Fact = (typeof FACTS)[number]['name'];

type Props = { arena: Arena; onOpenWebsite: (() => unknown) | undefined };

export function ArenaFacts({ arena, onOpenWebsite }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const facilityNames: Partial<Record<string, string>> = t(
    'arenas.facilities',
    { returnObjects: true },
  );
  const seats = arena.capacity?.toLocaleString('en-US');
  // Empty when unknown, which is not the same as none.
  const texts = {
    capacity: seats && t('arenas.seats', { seats }),
    access: inLanguage(language, arena.access, arena.accessEn),
    parking: inLanguage(language, arena.parking, arena.parkingEn),
    barrierFree: arena.barrierFree
      .map(code => facilityNames[code] ?? code)
      .join(t('arenas.listSeparator')),
  };
  const unknown = FACTS.map(({ name }) => name).filter(name => !texts[name]);
  const inEnglish = language === 'en' && arena.tipsEn.length > 0;
  const tips = inEnglish ? arena.tipsEn : arena.tips;
  return (
    <>
      {FACTS.filter(({ name }) => texts[name]).map(({ name, Glyph }) => (
        <View key={name} testID={`arena-${name}`} style={styles.fact}>
          <View style={styles.disc}>
            <Glyph size={20} color={palette.link} strokeWidth={1.8} />
          </View>
          <View style={styles.words}>
            <Text role="heading" variant="label">
              {t(`arenas.${name}`)}
            </Text>
            <Text selectable>{texts[name]}</Text>
            {name === 'barrierFree' && (
              <Text variant="caption">{t('arenas.maybeMoreFacilities')}</Text>
            )}
          </View>
        </View>
      ))}
      {unknown.length > 0 && (
        <Unknown facts={unknown} onOpenWebsite={onOpenWebsite} />
      )}
      {tips.length > 0 && (
        <StickyNote testID="arena-tips" tilt={-0.8} style={styles.tips}>
          <Text role="heading" variant="label">
            {t('arenas.tips')}
          </Text>
          {tips.map(tip => (
            <Text key={tip} variant="hand">
              {tip}
            </Text>
          ))}
        </StickyNote>
      )}
    </>
  );
}

function Unknown({
  facts,
  onOpenWebsite,
}: Omit<Props, 'arena'> & { facts: Fact[] }) {
  const { t } = useTranslation();
  const names = facts
    .map(fact => t(`arenas.${fact}`).toLowerCase())
    .join(t('arenas.listSeparator'));
  const text = (
    <Text testID="arena-unknown" variant="secondary">
      {t('arenas.unknown', { facts: names })}{' '}
      {onOpenWebsite ? (
        <Text variant="label" colour={palette.link} style={styles.link}>
          {t('arenas.seeWebsite')}
        </Text>
      ) : (
        t('arenas.askOrganiser')
      )}
    </Text>
  );
  // A fact has the same testID whether it is known or not.
  const line = facts.reduce(
    (inner, fact) => <View testID={`arena-${fact}`}>{inner}</View>,
    text,
  );
  return onOpenWebsite ? (
    <Tap role="link" onPress={onOpenWebsite} style={styles.unknown}>
      {line}
    </Tap>
  ) : (
    line
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: {
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.mint,
  },
  words: { flex: 1 },
  unknown: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  tips: { gap: space.sm, marginVertical: space.xs },
});

import Accessibility from 'lucide-react-native/icons/accessibility';
import Armchair from 'lucide-react-native/icons/armchair';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { Arena } from '@contract/content';

import { Button } from '@/components/ui/Button';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { inLanguage } from '@/rules/content/directory';
import { reportFailure } from '@/stores/reportFailure';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Icon } from '@/type/icon';

export function ArenaFacts({ arena }: { arena: Arena }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { capacity, website } = arena;
  const facilityNames: Partial<Record<string, string>> = t(
    'arenas.facilities',
    {
      returnObjects: true,
    },
  );
  const inEnglish = language === 'en' && arena.tipsEn.length > 0;
  const tips = inEnglish ? arena.tipsEn : arena.tips;
  return (
    <>
      <Fact
        icon={Armchair}
        name="capacity"
        text={
          capacity === null
            ? ''
            : t('arenas.seats', { seats: capacity.toLocaleString('en-US') })
        }
      />
      <Fact
        icon={TrainFront}
        name="access"
        text={inLanguage(language, arena.access, arena.accessEn)}
      />
      <Fact
        icon={SquareParking}
        name="parking"
        text={inLanguage(language, arena.parking, arena.parkingEn)}
      />
      <Fact
        icon={Accessibility}
        name="barrierFree"
        text={arena.barrierFree
          .map(code => facilityNames[code] ?? code)
          .join(t('arenas.listSeparator'))}
        caveat={t('arenas.maybeMoreFacilities')}
      />
      {tips.length === 0 ? (
        <Fact icon={Lightbulb} name="tips" text="" />
      ) : (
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
      {website !== null && (
        <Button
          role="link"
          kind="outline"
          icon={ExternalLink}
          label={t('arenas.website')}
          onPress={() =>
            Linking.openURL(website).catch(error =>
              reportFailure('arena.website', error, t('arenas.websiteFailed')),
            )
          }
        />
      )}
    </>
  );
}

type FactProps = {
  icon: Icon;
  name: 'capacity' | 'access' | 'parking' | 'barrierFree' | 'tips';
  /** Empty when unknown, which is not the same as none. */
  text: string;
  caveat?: string;
};

function Fact({ icon: Glyph, name, text, caveat }: FactProps) {
  const { t } = useTranslation();
  return (
    <View testID={`arena-${name}`} style={styles.fact}>
      <View style={styles.disc}>
        <Glyph size={20} color={palette.link} strokeWidth={1.8} />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="label">
          {t(`arenas.${name}`)}
        </Text>
        <Text selectable colour={text ? undefined : palette.muted}>
          {text || t('arenas.unknown')}
        </Text>
        {text && caveat ? <Text variant="caption">{caveat}</Text> : null}
      </View>
    </View>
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
  tips: { gap: space.sm, marginVertical: space.xs },
});

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useBadgeText } from '@/hooks/useBadgeText';
import { useNames } from '@/hooks/useNames';
import { goalsOf } from '@/rules/map/badges';
import { celebrationAfter, type Celebration } from '@/rules/map/celebration';
import { firstVisits } from '@/rules/map/visits';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';

import { Medal } from './Medal';
import { VisitedStar } from './VisitedStar';

const SHOWN_MS = 4000;
/** Clears the tab bar, a screen's bottom buttons and a toast with Undo. */
const LIFT = 200;

/** Announces first visits and new badges. Taps pass through it. */
export function BadgeCelebration() {
  const [celebration, setCelebration] = useState<Celebration | null>(null);

  useEffect(() => {
    let changedAt = new Date().toISOString();
    return useLogbook.subscribe((after, before) => {
      if (after.records !== before.records) {
        const since = changedAt;
        changedAt = new Date().toISOString();
        setCelebration(shown => celebrationAfter(shown, before, after, since));
      }
    });
  }, []);

  useEffect(() => {
    if (celebration) {
      const timer = setTimeout(() => setCelebration(null), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [celebration]);

  return celebration && <Note {...celebration} />;
}

function Note({ arenaIds, badgeIds }: Celebration) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const names = useNames();
  const badgeText = useBadgeText();
  const logbook = useLogbook();
  const catalog = useContent(content => content.catalog);
  const hardest = goalsOf(logbook, catalog).findLast(({ id }) =>
    badgeIds.includes(id),
  );
  const [arenaId] = arenaIds;
  // In playing order, as on the game's card.
  const number =
    [...firstVisits(logbook.records).keys()]
      .filter(id => names.directory.arena(id).region !== null)
      .findIndex(id => id === arenaId) + 1;
  const andOthers = (name: string, { length }: string[]) =>
    length > 1 ? t('map.andOthers', { name, others: length - 1 }) : name;

  return (
    <View
      testID="celebration"
      style={[styles.place, { bottom: bottom + LIFT }]}>
      <Animated.View entering={FadeInDown}>
        <StickyNote tilt={-2} style={styles.note}>
          <View>
            {hardest ? <Medal goal={hardest} /> : <VisitedStar size={40} />}
          </View>
          <View style={styles.words}>
            {arenaId !== undefined && (
              <News
                testID="first-visit"
                heading={
                  number > 0 && arenaIds.length === 1
                    ? t('map.firstVisit.numbered', { number })
                    : t('map.firstVisit.heading')
                }
                text={andOthers(names.arena(arenaId), arenaIds)}
              />
            )}
            {hardest && (
              <News
                testID="badge-earned"
                heading={t('map.badges.earned')}
                text={andOthers(badgeText(hardest).title, badgeIds)}
              />
            )}
          </View>
        </StickyNote>
      </Animated.View>
    </View>
  );
}

type NewsProps = { heading: string; text: string; testID: string };

function News({ heading, text, testID }: NewsProps) {
  useEffect(() => {
    // Queued, so that it does not cut off "Saved". Only iOS has a queue; a browser reads the alert.
    AccessibilityInfo.announceForAccessibilityWithOptions?.(
      `${heading} ${text}`,
      { queue: true },
    );
  }, [heading, text]);

  return (
    <View testID={testID} role="alert">
      <Text variant="hand" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {heading}
      </Text>
      <Text variant="strong" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: 288,
    paddingVertical: space.sm,
  },
  words: { flexShrink: 1, gap: space.xs },
});

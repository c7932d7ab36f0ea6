import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useBadgeText } from '@/hooks/useBadgeText';
import { goalsOf, type Goal } from '@/rules/map/badges';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { space } from '@/style/tokens';

import { Medal } from './Medal';

const SHOWN_MS = 4000;
/** Clears the tab bar, the schedule's Undo above it, and a screen's bottom buttons. */
const LIFT = 132;

/** Announces new badges. Toasts keep the top of the screen, and taps pass through. */
export function BadgeCelebration() {
  const [earned, setEarned] = useState<Goal[]>([]);

  useEffect(
    () =>
      useLogbook.subscribe((after, before) => {
        // Badges that an import brings back are no news.
        if (
          after.badges !== before.badges &&
          after.imports === before.imports
        ) {
          setEarned(shown =>
            goalsOf(after, useContent.getState().catalog).filter(
              ({ id }) =>
                after.badges.has(id) &&
                (!before.badges.has(id) || shown.some(goal => goal.id === id)),
            ),
          );
        }
      }),
    [],
  );

  useEffect(() => {
    if (earned.length > 0) {
      const timer = setTimeout(() => setEarned([]), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [earned]);

  const hardest = earned.at(-1);
  return hardest ? <Note goal={hardest} others={earned.length - 1} /> : null;
}

function Note({ goal, others }: { goal: Goal; others: number }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { title } = useBadgeText()(goal);
  const heading = t('map.badges.earned');
  const names =
    others > 0 ? t('map.badges.andOthers', { title, others }) : title;

  useEffect(() => {
    // Queued, so that it does not cut off "Saved". Only iOS has a queue; a browser reads the alert.
    AccessibilityInfo.announceForAccessibilityWithOptions?.(
      `${heading} ${names}`,
      { queue: true },
    );
  }, [heading, names]);

  return (
    <View style={[styles.place, { bottom: bottom + LIFT }]}>
      <Animated.View entering={FadeInDown}>
        <StickyNote testID="badge-earned" tilt={-2} style={styles.note}>
          <Medal goal={goal} />
          <View role="alert" style={styles.words}>
            <Text variant="hand">{heading}</Text>
            <Text variant="strong">{names}</Text>
          </View>
        </StickyNote>
      </Animated.View>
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
  words: { flexShrink: 1 },
});

import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { CardFace } from '@/components/cards/CardFace';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useIsSubscriber } from '@/hooks/useGate';
import { cardSize, clamp } from '@/rules/cards/box';
import { isFreeSize, isFreeTheme, restyled } from '@/rules/cards/design';
import type { Look } from '@/rules/cards/layouts';
import { isNewCardDesign, setNewCardDesign } from '@/stores/cards';
import { trySave } from '@/stores/reportFailure';
import { useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import { CARD_SIZES, CARD_THEMES } from '@/type/card';

import { Panel, type PanelProps } from './Panel';

/** The themes or the sizes, each previewed with this very card. */
export function LookPanel({
  kind,
  ...props
}: PanelProps & { kind: 'themes' | 'sizes' }) {
  const { t } = useTranslation();
  return (
    <Panel onDone={props.onDone} beside={<ForNewCards {...props} />}>
      <ScrollView
        key={kind}
        horizontal
        role="radiogroup"
        aria-label={t(`cards.tools.${kind}`)}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.choices}>
        {kind === 'themes'
          ? CARD_THEMES.map(theme => (
              <Choice
                key={theme}
                {...props}
                theme={theme}
                testID={`card-theme-${theme}`}
                label={t(`cards.themes.${theme}`)}
                isFree={isFreeTheme(theme)}
              />
            ))
          : CARD_SIZES.map(size => (
              <Choice
                key={size}
                {...props}
                size={size}
                testID={`card-size-${size}`}
                label={t(`cards.sizes.${size}`)}
                isFree={isFreeSize(size)}
              />
            ))}
      </ScrollView>
    </Panel>
  );
}

type ChoiceProps = PanelProps &
  Partial<Look> & { label: string; testID: string; isFree: boolean };

function Choice({
  facts,
  design,
  edit,
  unlock,
  theme,
  size,
  label,
  testID,
  isFree,
}: ChoiceProps) {
  const { t } = useTranslation();
  const isSubscriber = useIsSubscriber();
  const height = clamp(useWindowDimensions().height * 0.22 - 35, 88, 150);
  const preview = useMemo(
    () => restyled(design, { theme, size }),
    [design, theme, size],
  );
  const isChosen = preview === design;
  const isLocked = !isFree && !isChosen && !isSubscriber;
  async function choose() {
    if (!isLocked || (await unlock({ theme, size }))) {
      edit(now => restyled(now, { theme, size }));
    }
  }
  return (
    <Tap
      testID={testID}
      role="radio"
      aria-checked={isChosen}
      aria-label={isLocked ? t('cards.lockedChoice', { label }) : label}
      onPress={choose}
      style={styles.choice}>
      <View aria-hidden style={[styles.ring, isChosen && styles.chosen]}>
        <View style={styles.preview}>
          <CardFace
            facts={facts}
            design={preview}
            width={Math.round(height / cardSize(preview.size, 1).h)}
          />
        </View>
      </View>
      <View style={styles.name}>
        {isLocked && <Lock size={12} color={palette.muted} />}
        <Text
          variant="caption"
          colour={palette.ink}
          maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

function ForNewCards({ design, unlock }: PanelProps) {
  const { t } = useTranslation();
  const isSubscriber = useIsSubscriber();
  const checked =
    useSettings(settings => isNewCardDesign(settings, design)) && isSubscriber;
  async function toggle() {
    if (
      (await unlock()) &&
      (await trySave(
        setNewCardDesign(checked ? null : design),
        'cards.forNewCards',
      ))
    ) {
      showToast('info', t(checked ? 'cards.newCardsOff' : 'cards.newCardsOn'));
    }
  }
  const Box = checked ? SquareCheck : isSubscriber ? Square : Lock;
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      aria-label={t('cards.forNewCards')}
      onPress={toggle}
      style={styles.option}>
      <Box size={20} color={checked ? palette.link : palette.muted} />
      <Text
        variant="secondary"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        colour={palette.ink}
        style={styles.label}>
        {t('cards.forNewCards')}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.sm },
  choices: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  choice: { alignItems: 'center' },
  ring: {
    padding: 2,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.link },
  preview: {
    boxShadow: `0px 0px 0px 1px ${palette.divider}`,
    pointerEvents: 'none',
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  label: { flex: 1 },
});

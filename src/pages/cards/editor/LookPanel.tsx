import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useMemo, useRef } from 'react';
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
import {
  MAX_COLUMN_WIDTH,
  radius,
  space,
  TIGHT_TEXT_SCALE,
} from '@/style/tokens';
import { CARD_SIZES, CARD_THEMES, type CardSize } from '@/type/card';
import type { Size } from '@/utils/geometry';

import { Panel, type PanelProps } from './Panel';

/** The themes or the sizes, each previewed with this very card. */
export function LookPanel({
  kind,
  ...props
}: PanelProps & { kind: 'themes' | 'sizes' }) {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);
  function showChosen() {
    if (CARD_THEMES.indexOf(props.design.theme) > CARD_THEMES.length / 2) {
      row.current?.scrollToEnd({ animated: false });
    }
  }
  return (
    <Panel onDone={props.onDone} beside={<ForNewCards {...props} />}>
      <ScrollView
        key={kind}
        ref={row}
        onContentSizeChange={showChosen}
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

/** What a choice adds to its preview's width: the ring and the gap. */
const CHOICE_RIM = 10;

/** As large as the screen's height allows. A row that scrolls ends on half a preview, which shows that there are more. */
function previewWidth(size: CardSize, screen: Size, scrolls: boolean) {
  const widest = clamp(screen.height * 0.18, 88, 140) / cardSize(size, 1).h;
  const row = Math.min(screen.width, MAX_COLUMN_WIDTH);
  const inView = Math.ceil(row / (widest + CHOICE_RIM) - 0.55) + 0.55;
  return Math.floor(scrolls ? row / inView - CHOICE_RIM : widest);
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
  const screen = useWindowDimensions();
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
            width={previewWidth(preview.size, screen, theme !== undefined)}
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

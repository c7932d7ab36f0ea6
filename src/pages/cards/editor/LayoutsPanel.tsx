import { dequal } from 'dequal/lite';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFace } from '@/components/cards/CardFace';
import type { CardFacts } from '@/components/cards/useCardFacts';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { cardSize } from '@/rules/cards/box';
import {
  hiddenIn,
  LAYOUT_NAMES,
  namedLayout,
  nameOf,
} from '@/rules/cards/layouts';
import { setNewCardLayout } from '@/stores/cards';
import { trySave } from '@/stores/reportFailure';
import { useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { Design, Layout } from '@/type/card';

import { Panel } from './Panel';
import type { Edit } from './useDesignHistory';

type Props = {
  facts: CardFacts;
  design: Design;
  edit: Edit;
  onDone: () => void;
};

const PREVIEW = cardSize(48);

/** Platforms round a font size, so a preview is drawn larger and scaled down. */
const PREVIEW_ZOOM = 4;

/** The starting layouts, each previewed with this very card. */
export function LayoutsPanel({ facts, design, edit, onDone }: Props) {
  const { t } = useTranslation();
  const current = nameOf(design.layout);
  return (
    <Panel onDone={onDone} beside={<ForNewCards layout={design.layout} />}>
      {LAYOUT_NAMES.map(name => {
        const layout = namedLayout(name, hiddenIn(design.layout));
        return (
          <Tap
            key={name}
            role="radio"
            aria-checked={name === current}
            aria-label={t(`cards.layouts.${name}`)}
            onPress={() => edit(({ crop }) => ({ layout, crop }))}
            style={styles.choice}>
            <View
              aria-hidden
              style={[styles.ring, name === current && styles.chosen]}>
              <View style={styles.preview}>
                <View style={styles.shrunk}>
                  <CardFace
                    facts={facts}
                    design={{ layout, crop: design.crop }}
                    width={PREVIEW.w * PREVIEW_ZOOM}
                  />
                </View>
              </View>
            </View>
            <Text
              variant="caption"
              colour={palette.ink}
              maxFontSizeMultiplier={1.1}>
              {t(`cards.layouts.${name}`)}
            </Text>
          </Tap>
        );
      })}
    </Panel>
  );
}

function ForNewCards({ layout }: { layout: Layout }) {
  const { t } = useTranslation();
  const checked = useSettings(({ newCardLayout }) =>
    dequal(newCardLayout, layout),
  );
  async function toggle() {
    if (await trySave(setNewCardLayout(checked ? null : layout))) {
      showToast('info', t(checked ? 'cards.newCardsOff' : 'cards.newCardsOn'));
    }
  }
  const Box = checked ? SquareCheck : Square;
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
  choice: { flex: 1, alignItems: 'center' },
  ring: {
    padding: 1,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.link },
  preview: {
    width: PREVIEW.w,
    height: PREVIEW.h,
    overflow: 'hidden',
    boxShadow: `0px 0px 0px 1px ${palette.divider}`,
  },
  shrunk: {
    position: 'absolute',
    width: PREVIEW.w * PREVIEW_ZOOM,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / PREVIEW_ZOOM }],
  },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  label: { flex: 1 },
});

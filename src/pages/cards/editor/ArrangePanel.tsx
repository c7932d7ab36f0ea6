import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LayersUp from 'lucide-react-native/icons/bring-to-front';
import Equal from 'lucide-react-native/icons/equal';
import Cycle from 'lucide-react-native/icons/repeat';
import TurnLeft from 'lucide-react-native/icons/rotate-ccw-square';
import TurnRight from 'lucide-react-native/icons/rotate-cw-square';
import LayersDown from 'lucide-react-native/icons/send-to-back';
import Align from 'lucide-react-native/icons/text-align-start';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { dequal } from 'dequal/lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { cardSize, placementOf } from '@/rules/cards/box';
import {
  afterAction,
  NUDGES,
  OTHER_ACTIONS,
  type Nudge,
  type PartAction,
} from '@/rules/cards/nudge';
import { palette } from '@/style/palette';
import { radius } from '@/style/tokens';
import { CARD_PARTS, type CardPart, type Layout } from '@/type/card';
import type { Icon } from '@/type/icon';

import { Panel, type PanelProps } from './Panel';
import { ToolButton } from './Tools';

const ICONS: Record<PartAction, Icon> = {
  left: ArrowLeft,
  up: ArrowUp,
  down: ArrowDown,
  right: ArrowRight,
  smaller: ZoomOut,
  larger: ZoomIn,
  turnLeft: TurnLeft,
  turnRight: TurnRight,
  level: Equal,
  align: Align,
  forward: LayersUp,
  backward: LayersDown,
};

type Props = PanelProps & {
  /** The parts that are drawn. */
  layout: Layout;
  part: CardPart;
  onAction: (part: CardPart, action: PartAction | null) => void;
};

/** Moves, resizes, turns and restacks the selected part a step at a time. It reaches every part without a gesture. */
export function ArrangePanel({
  design,
  layout,
  part,
  onAction,
  onDone,
}: Props) {
  const { t } = useTranslation();
  const name = t(`cards.parts.${part}`);
  const drawn = CARD_PARTS.filter(one => placementOf(layout, one));
  const next = drawn[(drawn.indexOf(part) + 1) % drawn.length] ?? part;
  const changesNothing = (action: PartAction) =>
    dequal(afterAction(layout, part, action, cardSize(design.size)), layout);
  return (
    <Panel
      onDone={onDone}
      beside={
        <Chip
          selected
          label={name}
          aria-label={t('cards.nextPart', { part: name })}
          icon={Cycle}
          onPress={() => onAction(next, null)}
        />
      }>
      <NudgeButtons onNudge={nudge => onAction(part, nudge)} />
      <View style={styles.row}>
        {OTHER_ACTIONS.map(action => (
          <ToolButton
            key={action}
            icon={ICONS[action]}
            label={t(`cards.actions.${action}`)}
            disabled={changesNothing(action)}
            onPress={() => onAction(part, action)}
          />
        ))}
      </View>
    </Panel>
  );
}

export function NudgeButtons({ onNudge }: { onNudge: (nudge: Nudge) => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {NUDGES.map(nudge => (
        <IconButton
          key={nudge}
          icon={ICONS[nudge]}
          label={t(`cards.actions.${nudge}`)}
          onPress={() => onNudge(nudge)}
          style={styles.nudge}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  nudge: { borderRadius: radius.pill, backgroundColor: palette.mist },
});

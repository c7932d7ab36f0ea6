import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { dequal } from 'dequal/lite';
import Lock from 'lucide-react-native/icons/lock';
import Redo from 'lucide-react-native/icons/redo-2';
import Reset from 'lucide-react-native/icons/rotate-ccw';
import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardActions } from '@/components/cards/sharing/CardActions';
import { useCardFacts } from '@/components/cards/useCardFacts';
import { MissingRecord } from '@/components/records/MissingRecord';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useGate, useIsSubscriber } from '@/hooks/useGate';
import { placementOf } from '@/rules/cards/box';
import { shownPhoto } from '@/rules/cards/crop';
import { DIRECTIONS, restacked } from '@/rules/cards/edits';
import { nextShown, STANDARD_DESIGN } from '@/rules/cards/layouts';
import { nudged } from '@/rules/cards/nudge';
import { useLogbook } from '@/stores/logbook';
import { showToast } from '@/stores/toast';
import { space } from '@/style/tokens';
import type { CardPart, Design } from '@/type/card';
import type { GameRecord } from '@/type/logbook';
import type { RootRoutes } from '@/type/navigation';

import { Canvas } from './Canvas';
import { LayoutsPanel } from './LayoutsPanel';
import type { PartAction } from './LivePart';
import { CropPanel, NudgePanel } from './NudgePanels';
import { PartSwitches } from './PartSwitches';
import { Tools, type Tool } from './Tools';
import { useDesignHistory } from './useDesignHistory';

type Props = NativeStackScreenProps<RootRoutes, 'CardEditor'>;

/** From this height on, the tray keeps room for its tallest panel and the card never moves. */
const TALL_SCREEN = 760;

export function CardEditor({ route }: Props) {
  const record = useLogbook(({ records }) => records.get(route.params.id));
  return record ? (
    <Editor key={record.id} record={record} />
  ) : (
    <MissingRecord />
  );
}

function Editor({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const editable = useIsSubscriber();
  const gate = useGate();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const facts = useCardFacts(record);
  const { design, edit, undo, redo, canUndo, canRedo } = useDesignHistory(
    record.id,
  );
  const { layout } = design;
  const [picked, select] = useState<CardPart | null>(null);
  const [opened, open] = useState<Tool | null>(null);

  // An undo or a lapse can take away what was selected or open.
  const isShown = (part: CardPart) => placementOf(layout, part).visible;
  const tool = editable ? opened : null;
  const chosen = editable && picked && isShown(picked) ? picked : null;
  const selected =
    chosen ?? (tool === 'nudge' ? nextShown(layout, 'photo') : null);
  const photo = shownPhoto(record.photos, design.crop);
  const cropped = tool === 'crop' && isShown('photo') ? photo : undefined;

  const finishGesture = useCallback(
    (next: Design, part: CardPart | null) => {
      edit(() => next);
      select(part);
    },
    [edit],
  );

  function act(part: CardPart, action: PartAction) {
    select(part);
    if (action === 'forward' || action === 'backward') {
      edit(now => ({ ...now, layout: restacked(now.layout, part, action) }));
    } else if (action !== 'activate') {
      edit(now => nudged(now, part, action));
    }
  }

  function pressTool(pressed: Tool) {
    if (pressed === 'forward' || pressed === 'backward') {
      return selected && act(selected, pressed);
    }
    return pressed === 'crop' && !photo
      ? showToast('info', t('cards.cropNeedsPhoto'))
      : open(pressed);
  }

  function tray() {
    const panel = { edit, onDone: () => open(null) };
    if (tool === 'layouts') {
      return <LayoutsPanel facts={facts} design={design} {...panel} />;
    }
    if (tool === 'nudge' && selected) {
      return (
        <NudgePanel
          layout={layout}
          part={selected}
          onSelect={select}
          {...panel}
        />
      );
    }
    if (cropped) {
      return <CropPanel photos={record.photos} shown={cropped} {...panel} />;
    }
    const stuck = DIRECTIONS.filter(
      way => !selected || dequal(restacked(layout, selected, way), layout),
    );
    return (
      <>
        <PartSwitches layout={layout} edit={edit} />
        {editable ? (
          <Tools
            disabled={isShown('photo') ? stuck : [...stuck, 'crop']}
            onPress={pressTool}
          />
        ) : (
          <Button
            compact
            kind="text"
            icon={Lock}
            label={t('cards.locked')}
            onPress={() => gate('layout')}
          />
        )}
      </>
    );
  }

  const hint = cropped ? 'crop' : selected ? 'selected' : 'idle';
  return (
    <Screen
      testID="card-editor"
      title={t('cards.title')}
      footer={<CardActions record={record} />}
      actions={
        editable && (
          <>
            <IconButton
              icon={Undo}
              label={t('cards.undo')}
              disabled={!canUndo}
              onPress={undo}
            />
            <IconButton
              icon={Redo}
              label={t('cards.redo')}
              disabled={!canRedo}
              onPress={redo}
            />
            <IconButton
              icon={Reset}
              label={t('cards.reset')}
              disabled={dequal(design, STANDARD_DESIGN)}
              onPress={() => edit(() => STANDARD_DESIGN)}
            />
          </>
        )
      }>
      <Canvas
        {...{ facts, design, selected, editable }}
        cropping={cropped !== undefined}
        hint={t(`cards.hints.${editable ? hint : 'free'}`)}
        onFinish={finishGesture}
        onUndo={undo}
        onRedo={redo}
        onAction={act}
      />
      <View style={[styles.tray, isTall && styles.roomy]}>{tray()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tray: {
    justifyContent: 'space-evenly',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  roomy: { minHeight: 136 },
});

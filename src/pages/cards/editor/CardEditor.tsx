import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { dequal } from 'dequal/lite';
import Redo from 'lucide-react-native/icons/redo-2';
import Reset from 'lucide-react-native/icons/rotate-ccw';
import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardActions } from '@/components/cards/sharing/CardActions';
import { useCardFacts } from '@/components/cards/useCardFacts';
import { MissingRecord } from '@/components/records/MissingRecord';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useGate, useIsSubscriber } from '@/hooks/useGate';
import { cardSize, placementOf } from '@/rules/cards/box';
import { framedPhotos, withFraming } from '@/rules/cards/crop';
import { rearranged, reset } from '@/rules/cards/design';
import { afterAction, type PartAction } from '@/rules/cards/nudge';
import { sceneOf } from '@/rules/cards/scene';
import type { CanvasState } from '@/rules/cards/touch';
import { useLogbook } from '@/stores/logbook';
import { showToast } from '@/stores/toast';
import { space } from '@/style/tokens';
import type { CardPart } from '@/type/card';
import type { GameRecord } from '@/type/logbook';
import type { RootRoutes } from '@/type/navigation';

import { ArrangePanel } from './ArrangePanel';
import { Canvas } from './Canvas';
import { LookPanel } from './LookPanel';
import type { PanelProps } from './Panel';
import { PartSwitches } from './PartSwitches';
import { PhotoPanel } from './PhotoPanel';
import { PostTextSheet } from './PostTextSheet';
import { Tools, type Tool } from './Tools';
import { useDesignHistory } from './useDesignHistory';
import { WordsPanel } from './WordsPanel';

type Props = NativeStackScreenProps<RootRoutes, 'CardEditor'>;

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
  const navigation = useNavigation();
  const editable = useIsSubscriber();
  const gate = useGate();
  const facts = useCardFacts(record);
  const hasResult = facts.stamp !== null;
  const { design, edit, undo, redo, canUndo, canRedo } = useDesignHistory(
    record.id,
  );
  const scene = useMemo(() => sceneOf(facts, design), [facts, design]);
  const [picked, pick] = useState<CardPart | null>(null);
  const [pickedCell, pickCell] = useState(0);
  const [opened, open] = useState<Tool | null>(null);

  // An undo or a lapse can take away what was open or selected.
  const photoFrame = scene.parts.find(
    ({ placement }) => placement.part === 'photo',
  )?.frame;
  const canFrame = photoFrame !== undefined && record.photos.length > 0;
  const isGone =
    (opened === 'photo' && !canFrame) || (opened === 'arrange' && !editable);
  const tool = isGone ? null : opened;
  const state = useMemo((): CanvasState => {
    const layout = scene.parts.map(({ placement }) => placement);
    const photos = framedPhotos(facts.photos, design);
    const first =
      tool === 'arrange'
        ? (placementOf(layout, 'score') ?? layout[0])
        : undefined;
    const selected = editable
      ? (placementOf(layout, picked) ?? first)
      : undefined;
    const cell = pickedCell < photos.length ? pickedCell : 0;
    return { layout, photos, selected: selected?.part ?? null, cell };
  }, [scene, facts, design, tool, editable, picked, pickedCell]);

  const finishGesture = useCallback(
    ({ layout, photos, selected, cell }: CanvasState) => {
      edit(now =>
        dequal(photos, framedPhotos(facts.photos, now))
          ? rearranged(now, hasResult, () => layout)
          : withFraming(now, photos),
      );
      pick(selected);
      pickCell(cell);
    },
    [edit, facts.photos, hasResult],
  );

  function act(part: CardPart, action: PartAction | null) {
    pick(part);
    if (action) {
      edit(now =>
        rearranged(now, hasResult, layout =>
          afterAction(layout, part, action, cardSize(now.size)),
        ),
      );
    }
  }

  const panel: PanelProps = {
    facts,
    design,
    edit,
    unlock: look => gate('layout', { record: record.id, ...look }),
    onDone: () => open(null),
  };

  const offerPhotos = (message: string) =>
    showToast('info', message, {
      label: t('cards.addPhoto'),
      onPress: () => navigation.navigate('EditRecord', { id: record.id }),
    });

  async function pressTool(pressed: Tool) {
    if (pressed === 'photo' && !canFrame) {
      return photoFrame
        ? offerPhotos(t('cards.needsPhoto'))
        : showToast('info', t('cards.photoHidden'));
    }
    if (pressed !== 'arrange' || (await panel.unlock())) {
      open(pressed === tool ? null : pressed);
      pick(pressed === 'arrange' ? picked : null);
    }
  }

  function tray() {
    if (tool === 'themes' || tool === 'sizes') {
      return <LookPanel kind={tool} {...panel} />;
    }
    if (tool === 'words') {
      return <WordsPanel {...panel} />;
    }
    if (tool === 'arrange' && state.selected) {
      return (
        <ArrangePanel
          {...panel}
          layout={state.layout}
          part={state.selected}
          onAction={act}
        />
      );
    }
    if (tool === 'photo' && photoFrame) {
      return (
        <PhotoPanel
          {...panel}
          frame={photoFrame}
          cell={state.cell}
          onSelectCell={pickCell}
          onWantPhotos={() => offerPhotos(t('cards.needsMorePhotos'))}
        />
      );
    }
    return (
      <PartSwitches
        {...panel}
        layout={state.layout}
        onWriteCaption={() => open('words')}
      />
    );
  }

  function hint() {
    if (tool === 'photo') {
      return 'framing';
    }
    if (state.selected) {
      return 'selected';
    }
    return design.size === 'story' ? 'story' : editable ? 'idle' : 'free';
  }

  return (
    <Screen
      testID="card-editor"
      title={t('cards.title')}
      footer={<CardActions record={record} />}
      actions={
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
            disabled={dequal(design, reset(design))}
            onPress={() => edit(reset)}
          />
        </>
      }>
      <Canvas
        {...{ scene, state, editable }}
        size={design.size}
        courtColour={facts.home.colour}
        framing={tool === 'photo'}
        hint={t(`cards.hints.${hint()}`)}
        onFinish={finishGesture}
        onUndo={undo}
        onRedo={redo}
        onAction={act}
      />
      <View style={styles.tray}>
        {tray()}
        <Tools open={tool} onPress={pressTool} />
      </View>
      {tool === 'post' && <PostTextSheet {...panel} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tray: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import { seasonOf } from '@contract/season';

import { CardActions } from '@/components/cards/sharing/CardActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Locked } from '@/components/ui/Locked';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { newestFirst } from '@/rules/records/records';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { CardGrid } from './CardGrid';
import { CardPager } from './CardPager';
import { PrivateNotes } from './PrivateNotes';
import { SeasonChips } from './SeasonChips';

export function CardReview() {
  const { t } = useTranslation();
  return (
    <Locked benefit="review" title={t('review.title')}>
      <Review />
    </Locked>
  );
}

function Review() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useLogbook(logbook => newestFirst(logbook.records));
  const pager = useRef<CarouselRef>(null);
  const [centred, setCentred] = useState(0);
  const [showsGrid, setShowsGrid] = useState(false);
  const index = Math.min(centred, records.length - 1);
  const record = records[index];
  const screen = { testID: 'card-review', title: t('review.title') };
  const open = ({ id }: GameRecord) =>
    navigation.navigate('RecordDetail', { id });

  if (!record) {
    return (
      <Screen {...screen}>
        <EmptyState
          icon={GalleryHorizontal}
          title={t('review.empty.title')}
          message={t('review.empty.message')}>
          <Button
            label={t('records.add')}
            onPress={() => navigation.navigate('NewRecord')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (showsGrid) {
    return (
      <Screen
        {...screen}
        actions={
          <IconButton
            icon={GalleryHorizontal}
            label={t('review.showOne')}
            onPress={() => setShowsGrid(false)}
          />
        }>
        <CardGrid
          records={records}
          current={record}
          onChoose={chosen => {
            setCentred(records.indexOf(chosen));
            setShowsGrid(false);
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screen}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('review.edit')}
            onPress={() => navigation.navigate('CardEditor', { id: record.id })}
          />
          <IconButton
            icon={LayoutGrid}
            label={t('review.showAll')}
            onPress={() => setShowsGrid(true)}
          />
        </>
      }
      footer={<CardActions record={record} />}>
      <SeasonChips
        records={records}
        current={seasonOf(record.gameDate)}
        onJump={to => pager.current?.scrollTo({ index: to, animated: false })}
      />
      <CardPager
        ref={pager}
        records={records}
        index={index}
        onCentre={setCentred}
        onOpen={open}
      />
      <View style={styles.steps}>
        <EyeOff size={14} color={palette.muted} />
        <Text
          variant="caption"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.private}>
          {t('review.private')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('review.newer')}
          disabled={index === 0}
          onPress={() => pager.current?.prev()}
        />
        <Text
          centred
          testID="review-position"
          variant="figure"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          aria-live="polite"
          style={styles.position}>
          {index + 1} / {records.length}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('review.older')}
          disabled={index === records.length - 1}
          onPress={() => pager.current?.next()}
        />
      </View>
      <View style={styles.notes}>
        <PrivateNotes
          key={record.id}
          record={record}
          onPress={() => open(record)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  private: { flex: 1 },
  position: { minWidth: 48 },
  notes: { flex: 2 },
});

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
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
import { space } from '@/style/tokens';

import { CardPager } from './CardPager';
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
  const index = Math.min(centred, records.length - 1);
  const record = records[index];

  if (!record) {
    return (
      <Screen testID="card-review" title={t('review.title')}>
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
  return (
    <Screen
      testID="card-review"
      title={t('review.title')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('review.edit')}
          onPress={() => navigation.navigate('CardEditor', { id: record.id })}
        />
      }
      footer={<CardActions record={record} />}>
      <SeasonChips
        records={records}
        current={seasonOf(record.gameDate)}
        onJump={to => pager.current?.scrollTo({ index: to, animated: false })}
      />
      <CardPager ref={pager} records={records} onCentre={setCentred} />
      <View style={styles.steps}>
        <IconButton
          icon={ChevronLeft}
          label={t('review.newer')}
          disabled={index === 0}
          onPress={() => pager.current?.prev()}
        />
        <Text
          centred
          testID="review-position"
          variant="label"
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  position: { minWidth: 96 },
});

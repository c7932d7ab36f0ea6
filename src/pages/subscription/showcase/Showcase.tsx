import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { clamp } from '@/rules/cards/box';
import { faintInkOn, NIGHT } from '@/rules/cards/colours';
import { newestFirst } from '@/rules/records/records';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE, TOUCH_TARGET } from '@/style/tokens';
import type { PaywallSubject } from '@/type/navigation';
import type { Benefit } from '@/type/subscription';

import { LatestCards, RecapCards, ThemeCards } from './Cards';
import { BackupNote, BlankStatsNote } from './Notes';
import { FivePhotos } from './FivePhotos';

/** About the height of everything on the paywall but the picture. */
const OTHER_CONTENT = 545;
const CAPTION_HEIGHT = 22;

type Props = PaywallSubject & { benefit: Benefit };

/** The top of the paywall: the locked thing, made from the fan's own records. */
export function Showcase({ benefit, record: id, theme, size, season }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - OTHER_CONTENT;
  const records = useLogbook(logbook => newestFirst(logbook.records));
  const record =
    records.find(one => one.id === id) ??
    records.find(one => one.homeScore !== null) ??
    records[0];

  const isBlank = !record && benefit !== 'photos';
  const caption = benefit === 'backup' ? 'oneFile' : isBlank ? 'blank' : null;
  const height = clamp(room, 170, 300) - (caption ? CAPTION_HEIGHT : 0);

  const pictures = {
    layout: <ThemeCards {...{ record, theme, size, height }} />,
    photos: <FivePhotos id={id ?? record?.id} height={height} />,
    stats: record ? (
      <RecapCards {...{ records, season, height }} />
    ) : (
      <BlankStatsNote height={height} />
    ),
    review: <LatestCards records={records} height={height} />,
    backup: <BackupNote records={records} height={height} />,
  };

  return (
    <View style={styles.showcase}>
      <Text
        centred
        role="heading"
        variant="heading"
        colour={palette.white}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.headline}>
        {benefit === 'layout' && !record
          ? t('subscription.showcase.firstCard')
          : t(`subscription.benefits.${benefit}.headline`)}
      </Text>
      <View
        testID="paywall-card"
        style={[styles.picture, { height: height + 2 * space.md }]}>
        {pictures[benefit]}
      </View>
      {caption && (
        <Text
          centred
          variant="caption"
          colour={faintInkOn(NIGHT)}
          style={styles.caption}>
          {t(`subscription.showcase.${caption}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: TOUCH_TARGET,
    paddingBottom: space.xs,
    backgroundColor: NIGHT,
  },
  headline: { paddingHorizontal: space.md, fontSize: 20, lineHeight: 28 },
  picture: { paddingVertical: space.md, overflow: 'hidden' },
  caption: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});

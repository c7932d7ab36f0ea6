import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import type { Recap } from '@/rules/stats/recap';
import { palette } from '@/style/palette';

type Props = {
  recap: Recap;
  onPick: (recordId: string) => void;
  onClose: () => void;
};

export function BestGamePicker({ recap, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const words = useGameText();
  return (
    <Sheet
      testID="best-game-picker"
      title={t('stats.recap.chooseGame')}
      onClose={onClose}>
      <List
        data={recap.records}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            testID={`best-game-${item.id}`}
            aria-current={item === recap.bestGame}
            label={words.ofRecord(item)}
            detail={`${dates.short(item.gameDate)} ${names.arena(item.arenaId, item.gameDate)}`}
            trailing={
              item === recap.bestGame && (
                <Check size={20} color={palette.link} />
              )
            }
            onPress={() => {
              onPick(item.id);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

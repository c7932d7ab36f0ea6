import Landmark from 'lucide-react-native/icons/landmark';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLogbook } from '@/stores/logbook';

import { Print } from './Print';

const SLOTS = [
  { idea: 'arena', icon: Landmark, tilt: -8 },
  { idea: 'food', icon: Utensils, tilt: 5 },
  { idea: 'ticket', icon: Ticket, tilt: 7 },
  { idea: 'friends', icon: Users, tilt: -5 },
] as const;

type Props = { id: string | undefined; height: number };

/** The cover photo of a draft, record or plan, among the four more that it could hold. */
export function FivePhotos({ id = '', height }: Props) {
  const { t } = useTranslation();
  const unit = Math.min(height, useWindowDimensions().width * 0.68);
  const photos = useLogbook(
    ({ drafts, records, plans }) =>
      (drafts.get(id)?.form ?? records.get(id) ?? plans.get(id)?.form)?.photos,
  );
  const [cover, ...others] = photos ?? [];
  const slots = SLOTS.map(({ idea, icon, tilt }, at) => (
    <View key={idea} style={{ transform: [{ rotate: `${tilt}deg` }] }}>
      <Print
        width={unit * 0.37}
        photo={others[at]}
        icon={icon}
        caption={
          others[at] ? '' : t(`subscription.showcase.photoIdeas.${idea}`)
        }
      />
    </View>
  ));
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.column}>{slots.slice(0, 2)}</View>
      <View style={styles.cover}>
        <Print
          width={unit * 0.62}
          photo={cover}
          caption={t('subscription.showcase.photoIdeas.game')}
        />
      </View>
      <View style={styles.column}>{slots.slice(2)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { justifyContent: 'space-evenly' },
  cover: {
    alignSelf: 'center',
    zIndex: 1,
    marginHorizontal: -6,
    transform: [{ rotate: '-2deg' }],
  },
});

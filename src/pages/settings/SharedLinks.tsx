import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { offerLink } from '@/components/cards/sharing/linkDialogs';
import { useOtherLanguage } from '@/components/cards/sharing/useCardLink';
import { Button } from '@/components/ui/Button';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { isLive, listedLinks, type LiveLink } from '@/rules/cards/links';
import { ask } from '@/stores/dialog';
import {
  checkLink,
  forgetLink,
  revokeLinks,
  useCardStatuses,
  useLinksInFlight,
} from '@/stores/links';
import { useLogbook } from '@/stores/logbook';
import { trySave } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { Link } from '@/type/link';

const SHOWN_AT_FIRST = 5;

export function SharedLinks() {
  const { t } = useTranslation();
  const statuses = useCardStatuses();
  // A full phone may have failed to store that a card is gone.
  const links = useLogbook(logbook => listedLinks(logbook.links)).filter(
    ({ id }) => statuses[id] !== 'removed',
  );
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? links : links.slice(0, SHOWN_AT_FIRST);
  return (
    <SettingsSection title={t('links.list.title')}>
      {links.length === 0 && (
        <Text variant="secondary" style={styles.row}>
          {t('links.list.empty')}
        </Text>
      )}
      {shown.map(link => (
        <LinkRow key={link.id} link={link} />
      ))}
      {shown.length < links.length && (
        <Button
          kind="text"
          label={t('links.list.showAll', { total: links.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </SettingsSection>
  );
}

function LinkRow({ link }: { link: Link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const otherLanguage = useOtherLanguage(link);
  const missing = useCardStatuses(statuses => statuses[link.id] === 'missing');
  const busy = useLinksInFlight(({ ids }) => ids.includes(link.id));
  const teams = `${link.homeTeam} vs ${link.awayTeam}`;
  const action = t(`links.revoke.${link.revoking ? 'retry' : 'action'}`);

  const confirm = () =>
    ask({
      title: t('links.revoke.title'),
      message: t('links.revoke.message'),
      choices: [{ id: 'revoke', label: action, kind: 'danger' }],
    });
  async function revoke() {
    if (link.revoking || (await confirm())) {
      await revokeLinks([link]);
      const status = useCardStatuses.getState()[link.id] ?? 'unconfirmed';
      showToast(
        status === 'removed' ? 'success' : 'error',
        t(`links.revoke.${status}`),
      );
    }
  }

  async function forget() {
    const answer = await ask({
      title: t('links.forget.title'),
      message: t('links.forget.message'),
      choices: [
        { id: 'forget', label: t('links.forget.action'), kind: 'danger' },
      ],
    });
    if (answer) {
      await trySave(forgetLink(link.id), 'links.forget');
    }
  }

  async function offer(live: LiveLink) {
    const status = await checkLink(live);
    if (status === 'removed' || status === 'missing') {
      showToast('error', t('links.list.gone'));
    } else if (otherLanguage) {
      await offerLink(live, {
        message: t('links.list.otherLanguage'),
        onUpdate: () =>
          navigation.navigate('CardEditor', { id: live.recordId }),
      });
    } else {
      await offerLink(live);
    }
  }

  const words = (
    <>
      <Text variant="label" colour={isLive(link) ? palette.link : undefined}>
        {`${link.homeTeam}\nvs ${link.awayTeam}`}
      </Text>
      <Text variant="secondary">{dates.short(link.date)}</Text>
    </>
  );
  return (
    <View testID="shared-link" style={styles.row}>
      <View style={styles.line}>
        {isLive(link) ? (
          <Tap onPress={() => offer(link)} style={styles.words}>
            {words}
          </Tap>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        <Button
          compact
          kind="danger"
          label={action}
          aria-label={`${action}: ${teams}, ${dates.long(link.date)}`}
          busy={busy}
          onPress={revoke}
        />
      </View>
      {missing && (
        <Text variant="secondary">
          {t(
            link.revoking ? 'links.list.missingRevoking' : 'links.list.missing',
          )}
        </Text>
      )}
      {link.revoking &&
        !busy &&
        (missing ? (
          <Button
            kind="text"
            label={t('links.forget.action')}
            onPress={forget}
          />
        ) : (
          <Text variant="secondary" colour={palette.danger}>
            {t('links.list.stillPublic')}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, justifyContent: 'center' },
});

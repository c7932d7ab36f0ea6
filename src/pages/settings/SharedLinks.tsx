import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { offerLink } from '@/components/cards/sharing/linkDialogs';
import { Button } from '@/components/ui/Button';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { isLive, listedLinks } from '@/rules/cards/links';
import { ask } from '@/stores/dialog';
import { revokeLinks, useLinksInFlight } from '@/stores/links';
import { useLogbook } from '@/stores/logbook';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { Link } from '@/type/link';

const SHOWN_AT_FIRST = 5;

export function SharedLinks() {
  const { t } = useTranslation();
  const links = useLogbook(logbook => listedLinks(logbook.links));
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
  const dates = useDateFormat();
  const busy = useLinksInFlight(({ ids }) => ids.includes(link.id));
  const teams = `${link.homeTeam} vs ${link.awayTeam}`;
  const action = t(link.revoking ? 'common.retry' : 'links.revoke.action');

  const confirm = () =>
    ask({
      title: t('links.revoke.title'),
      message: t('links.revoke.message'),
      choices: [{ id: 'revoke', label: action, kind: 'danger' }],
    });
  async function revoke() {
    if (link.revoking || (await confirm())) {
      if (await revokeLinks([link])) {
        showToast('success', t('links.revoke.done'));
      } else {
        showToast('error', t('links.revoke.unconfirmed'));
      }
    }
  }

  const words = (
    <>
      <Text variant="label" colour={isLive(link) ? palette.link : undefined}>
        {`${link.homeTeam}\nvs ${link.awayTeam}`}
      </Text>
      <Text variant="secondary">{dates.day(link.date)}</Text>
    </>
  );
  return (
    <View testID="shared-link" style={styles.row}>
      <View style={styles.line}>
        {isLive(link) ? (
          <Tap
            onPress={() => offerLink(link, t('links.title'))}
            style={styles.words}>
            {words}
          </Tap>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        <Button
          compact
          kind="danger"
          label={action}
          aria-label={`${action}: ${teams}, ${dates.day(link.date)}`}
          busy={busy}
          onPress={revoke}
        />
      </View>
      {link.revoking && !busy && (
        <Text variant="secondary" colour={palette.danger}>
          {t(link.url ? 'links.list.stillPublic' : 'links.list.unfinished')}
        </Text>
      )}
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

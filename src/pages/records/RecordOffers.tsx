import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import { useToday } from '@/hooks/useToday';
import {
  acceptOffer,
  offersFor,
  type Offer,
} from '@/rules/records/followContent';
import { notPlayed } from '@/rules/records/plans';
import { findDuplicate } from '@/rules/records/records';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { turnIntoPlan } from '@/stores/plans';
import { amendRecord } from '@/stores/records';
import { trySave } from '@/stores/reportFailure';
import { trySaveWithUndo } from '@/stores/undoOffer';
import type { GameRecord } from '@/type/logbook';

import { TypedNameOffers } from './TypedNameOffers';

/** Where the content and the record differ, lets the fan take the content's word. */
export function RecordOffers({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const dates = useDateFormat();
  const words = useGameText();
  const catalog = useContent(state => state.catalog);
  const records = useLogbook(logbook => logbook.records);

  function subjectOf(offer: Offer): string {
    switch (offer.kind) {
      case 'score':
        return words.ofRecord({ ...record, ...offer.score });
      case 'arena':
        return names.arena(offer.arenaId, record.gameDate);
      default:
        return `${dates.long(offer.game.date)} ${words.ofGame(offer.game)}`;
    }
  }

  return (
    <>
      <PlanOffer record={record} />
      {offersFor(record, catalog).map(offer => {
        const subject = subjectOf(offer);
        const duplicate =
          offer.kind === 'matchingGame' &&
          findDuplicate(records, { ...record, scheduleGameId: offer.game.id });
        return duplicate ? (
          <Notice key={subject} message={t('editor.duplicate.title')}>
            <Button
              compact
              kind="outline"
              label={t('editor.duplicate.open')}
              onPress={() =>
                navigation.navigate('RecordDetail', { id: duplicate.id })
              }
            />
          </Notice>
        ) : (
          <Notice
            key={subject}
            message={t(`records.offers.${offer.kind}.message`, { subject })}>
            <Button
              compact
              kind="outline"
              label={t(`records.offers.${offer.kind}.accept`)}
              onPress={() =>
                trySave(
                  amendRecord(record.id, now => acceptOffer(now, offer)),
                  'records.acceptOffer',
                )
              }
            />
          </Notice>
        );
      })}
      {catalog.arenas.size > 0 && <TypedNameOffers record={record} />}
    </>
  );
}

function PlanOffer({ record }: { record: GameRecord }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'records.gameDay.notPlayed',
  });
  const catalog = useContent(state => state.catalog);
  const reason = notPlayed(record, catalog, useToday());
  return (
    reason && (
      <Notice
        message={`${t(reason)}\n${t(record.scoreTyped ? 'offerWithoutScore' : 'offer')}`}>
        <Button
          compact
          kind="outline"
          label={t('accept')}
          onPress={() =>
            trySaveWithUndo(
              turnIntoPlan(record.id),
              t('done'),
              'plans.fromRecord',
            )
          }
        />
      </Notice>
    )
  );
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecap } from '@/components/stats/useRecap';
import { Button, TightButtons } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Pager } from '@/components/ui/Pager';
import { Text } from '@/components/ui/Text';
import { NeedsFigures } from '@/pages/stats/NeedsFigures';
import { ChipStrip, PeriodChips, usePeriod } from '@/pages/stats/PeriodChips';
import { Stepper } from '@/pages/stats/Stepper';
import { withoutFigures } from '@/rules/stats/recapFacts';
import { recapPages, type RecapPage } from '@/rules/stats/recapPages';
import { trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { RootRoutes } from '@/type/navigation';
import {
  RECAP_FIGURES,
  type RecapFigure,
  type SummarySize,
} from '@/type/stats';

import { BestGamePicker } from './BestGamePicker';
import { FittedCard, SummaryScreen } from './SummaryScreen';

type Props = NativeStackScreenProps<RootRoutes, 'Recap'>;

export function Recap(props: Props) {
  const { t } = useTranslation();
  return (
    <NeedsFigures testID="recap" title={t('stats.recap.title')}>
      <Cards {...props} />
    </NeedsFigures>
  );
}

function Cards({ route, navigation }: Props) {
  const { t } = useTranslation();
  const period = usePeriod(route.params?.season);
  const [size, setSize] = useState<SummarySize>('story');
  const [pageId, setPageId] = useState<RecapPage['id']>();
  const [bestGameId, setBestGameId] = useState<string>();
  const [picking, setPicking] = useState(false);
  // The cards follow a switch at once, so that Share never sends a figure that was just hidden.
  const [hidden, setHidden] = useState(useSettings.getState().recapHidden);

  const { recap, facts } = useRecap(period.season, bestGameId);
  const pages = useMemo(
    () => recapPages(withoutFigures(facts, hidden), size, t),
    [facts, hidden, size, t],
  );
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  const unplayed = recap.stats.totals.unplayed.records.length;
  const at = pages.indexOf(page);
  const turnTo = (index: number) => setPageId(pages[index]?.id);

  function toggle(figure: RecapFigure) {
    const recapHidden = hidden.includes(figure)
      ? hidden.filter(other => other !== figure)
      : [...hidden, figure];
    setHidden(recapHidden);
    return trySave(changeSettings({ recapHidden }), 'recap.figures');
  }

  return (
    <SummaryScreen
      testID="recap"
      title={t('stats.recap.title')}
      scene={page.scene}
      onSize={setSize}>
      <PeriodChips
        {...period}
        onChange={season => navigation.replaceParams(season ? { season } : {})}
      />
      {unplayed > 0 && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.unplayed}>
          {t('stats.unplayed', { count: unplayed })}
        </Text>
      )}
      <View style={styles.cards}>
        <Pager
          testID="recap-pager"
          items={pages}
          page={at}
          onPage={turnTo}
          renderItem={({ scene }, _at, area) => (
            <FittedCard testID="recap-card" scene={scene} area={area} />
          )}
        />
      </View>
      <View style={styles.steps}>
        <Stepper
          text={`${at + 1} / ${pages.length}`}
          at={at}
          count={pages.length}
          labels={[t('stats.recap.previous'), t('stats.recap.next')]}
          onStep={turnTo}
        />
        {page.id === 'bestGame' && (
          <TightButtons>
            <Button
              compact
              kind="text"
              label={t('stats.recap.changeGame')}
              aria-label={t('stats.recap.changeBestGame')}
              onPress={() => setPicking(true)}
              style={styles.change}
            />
          </TightButtons>
        )}
      </View>
      <ChipStrip role="group" aria-label={t('stats.recap.shownFigures')}>
        {RECAP_FIGURES.filter(figure => facts.figures[figure]).map(figure => {
          const isShown = !hidden.includes(figure);
          return (
            <Chip
              key={figure}
              role="switch"
              aria-checked={isShown}
              selected={isShown}
              leading={
                <Check
                  size={14}
                  strokeWidth={3}
                  color={isShown ? palette.link : palette.divider}
                />
              }
              label={t(`stats.recap.figures.${figure}`)}
              onPress={() => toggle(figure)}
            />
          );
        })}
      </ChipStrip>
      {picking && (
        <BestGamePicker
          recap={recap}
          onPick={setBestGameId}
          onClose={() => setPicking(false)}
        />
      )}
    </SummaryScreen>
  );
}

const styles = StyleSheet.create({
  unplayed: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  cards: { flex: 1, backgroundColor: palette.backdrop },
  steps: { marginBottom: -space.xs },
  change: { position: 'absolute', right: space.xs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Chart } from '../../../components/chart/Chart';
import type { ActivePlan } from '../../../domain/plan/plan';
import { getTarget } from '../../../domain/profile';
import { countShuttles } from '../../../domain/score';
import { useColors } from '../../../theme/useColors';
import { usePlanText } from './usePlanText';

const MAX_PAST_BAR_COUNT = 3;
const MAX_BAR_COUNT = 12;
const MIN_BAR_COUNT = 3;
const BAR_WIDTH_RATIO = 0.72;

/** One bar per week around the current one. The bars are neutral, because they are not evidence. */
export function TargetChart({ plan }: { plan: ActivePlan }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatScore } = usePlanText(plan);
  const { goal, protocol, pastWeeks, currentWeek, futureWeeks } = plan;
  const bars = [...pastWeeks.slice(-MAX_PAST_BAR_COUNT), currentWeek, ...futureWeeks]
    .flatMap(({ number, target }) =>
      target ? [{ number, target, shuttleCount: countShuttles(protocol, target) }] : [],
    )
    .slice(0, MAX_BAR_COUNT);
  const firstBar = bars[0];
  const lastBar = bars.at(-1);
  if (!firstBar || !lastBar || bars.length < MIN_BAR_COUNT) return null;

  // Three-digit week numbers are wider than a bar on a 320-point screen.
  const labelledBars = bars.filter(({ number }) => number < 100 || number % 2 === 0);
  const goalText = formatScore(getTarget(goal));
  const goalShuttleCount = countShuttles(protocol, getTarget(goal));
  const maxShuttleCount = Math.max(goalShuttleCount, ...bars.map((bar) => bar.shuttleCount));
  return (
    <View>
      <Chart
        label={t('plan.chart.label', {
          first: formatScore(firstBar.target),
          last: formatScore(lastBar.target),
          goal: goalText,
        })}
        height={132}
        xAxis={{
          domain: [firstBar.number - BAR_WIDTH_RATIO / 2, lastBar.number + BAR_WIDTH_RATIO / 2],
          ticks: labelledBars.map(({ number }) => ({ value: number, label: String(number) })),
        }}
        yAxis={{ domain: [0, maxShuttleCount], ticks: [] }}
        reference={{ value: goalShuttleCount, label: t('plan.chart.goal', { goal: goalText }) }}
      >
        {(projectPoint) =>
          bars.map(({ number, shuttleCount }) => {
            const topLeft = projectPoint({ x: number - BAR_WIDTH_RATIO / 2, y: shuttleCount });
            const bottomRight = projectPoint({ x: number + BAR_WIDTH_RATIO / 2, y: 0 });
            return (
              <Rect
                key={number}
                {...topLeft}
                width={bottomRight.x - topLeft.x}
                height={bottomRight.y - topLeft.y}
                rx={6}
                fill={number === currentWeek.number ? colors.textSecondary : colors.border}
              />
            );
          })
        }
      </Chart>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('plan.chart.title')}
      </AppText>
    </View>
  );
}

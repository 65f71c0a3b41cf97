import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Skill } from '../../domain/catalogue/types';
import { clamp } from '../../domain/limits';
import { yOf, type ChartLayout } from '../../domain/stats/chart-layout';
import { evenAxis } from '../../domain/stats/value-axis';
import { space } from '../../ui/tokens';
import { useCatalogue, useFormat, useToday } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { ChartLabel } from './chart/axes';
import type { Scale } from './chart/chart';

const BAND_HEIGHT = { min: 38, max: 56 };
const USUAL_HEIGHT = 300;
/** A date with its year, at the largest size that it takes. */
const DATE = { width: 112, height: 21 };

/** One band for each step, with the step's figure beside it. */
export function journeyScale(skill: Skill): Scale {
  const { length } = skill.steps;
  const band = Math.round(clamp(USUAL_HEIGHT / length, BAND_HEIGHT));
  return {
    axis: evenAxis(0, length, 1),
    height: band * length,
    gutter: band + space.xs,
    render: (layout) => (
      <>
        <StepFigures skill={skill} layout={layout} band={band} />
        <MasteryDates layout={layout} />
      </>
    ),
  };
}

function StepFigures({
  skill,
  layout,
  band,
}: {
  skill: Skill;
  layout: ChartLayout;
  band: number;
}): ReactNode {
  const catalogue = useCatalogue();
  return skill.steps.map(({ id, variationId }, index) => (
    <View
      key={id}
      style={[styles.placed, { left: -band - space.xs, top: yOf(index + 1, layout) + 2 }]}
    >
      <MovementThumbnail movement={catalogue.movement(variationId)} size={band - 4} />
    </View>
  ));
}

/** The line only rises, so it is never above and before a point, nor below and after it. */
function MasteryDates({ layout: { points, width, height } }: { layout: ChartLayout }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const milestones = points.filter(({ datum }) => datum.milestone);
  return milestones
    .filter(({ y }, index) => (milestones[index - 1]?.y ?? Infinity) - y >= DATE.height)
    .map(({ datum, x, y }) => (
      <ChartLabel
        key={datum.key}
        tone="record"
        style={[
          styles.placed,
          x + DATE.width < width
            ? { left: x + space.md, top: y + 2 }
            : { right: width - x + space.md, bottom: height - y + 2 },
        ]}
      >
        {format.day(datum.day, today)}
      </ChartLabel>
    ));
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { moveUp } from '../../actions/coaching/next-steps';
import type { PlacedStep } from '../../domain/catalogue/catalogue';
import { movementName } from '../../domain/catalogue/movement-name';
import { describeChoice, describeMoveUp } from '../../domain/coaching/describe-move-up';
import type { MoveUp } from '../../domain/coaching/move-up';
import type { Offers } from '../../domain/coaching/offers';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack, useIsCramped } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useFormat } from '../app-state/hooks';
import { useOnceAtATime } from '../app-state/use-once-at-a-time';
import { useRun } from '../app-state/use-run';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';
import { OfferTaken } from './offer-taken';

export function MoveUpCard({ offer, routine, trainee }: Offers & { offer: MoveUp }): ReactNode {
  const { mastered, item, choices, alsoOpened } = offer;
  const navigation = useAppNavigation();
  const format = useFormat();
  const cramped = useIsCramped();
  const run = useRun();
  const [taken, setTaken] = useState<string | null>(null);

  const take = useOnceAtATime(async (to: PlacedStep) => {
    if (routine && item && (await run(moveUp, routine.id, item.id, to)).ok) setTaken(to.step.id);
  });

  function actionFor(choice: PlacedStep): ReactNode {
    if (taken) return taken === choice.step.id && <OfferTaken label="Moved up" />;
    return (
      choices.includes(choice) && (
        <Button label="Move up" tone="accentInk" small onPress={() => take(choice)} />
      )
    );
  }

  return (
    <Card
      role="group"
      aria-label={`After ${mastered.skill.name} step ${mastered.number}`}
      style={styles.card}
    >
      <Text variant="detail" tone="muted" style={styles.inset}>
        {describeMoveUp(offer, routine, trainee)}
      </Text>
      {[...choices, ...alsoOpened].map((choice) => {
        const movement = trainee.catalogue.movement(choice.step.variationId);
        const title = choice.skill === mastered.skill ? movementName(movement) : choice.skill.name;
        const action = actionFor(choice);
        return (
          <Stack key={choice.step.id} role="group" aria-label={title}>
            <ListRow
              title={title}
              detail={describeChoice(choice, offer, trainee, format)}
              leading={<MovementThumbnail movement={movement} />}
              action={!cramped && action}
              onPress={() => navigation.navigate('SkillDetail', { skillId: choice.skill.id })}
            />
            {cramped && action && <Stack style={styles.below}>{action}</Stack>}
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingBottom: 2 },
  inset: { paddingHorizontal: space.md },
  below: { paddingHorizontal: space.md, paddingBottom: 10 },
});

import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { coverOf } from '../../../domain/catalogue/browse';
import type { Exercise } from '../../../domain/catalogue/types';
import { IconButton } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { Scroll } from '../../../ui/scroll';
import { useCatalogue } from '../../app-state/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { describeExercise } from '../describe-exercise';
import { MissingExercise } from '../missing-exercise';
import type { ExerciseRoutes } from '../routes';
import { useRemoval } from '../use-removal';
import { ArchivedNotice } from './archived-notice';
import { ExerciseGuide } from './exercise-guide';
import { SkillLinks } from './skill-links';
import { VariationCard } from './variation-card';
import { VariationList } from './variation-list';
import { VariationResults } from './variation-results';

export function ExerciseDetailScreen({
  exerciseId,
  variationId = '',
}: ExerciseRoutes['ExerciseDetail']): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const found = catalogue.findExercise(exerciseId);
  const movement = catalogue.findMovement(variationId) ?? (found && coverOf(catalogue, found));
  if (!movement) return <MissingExercise />;

  const { exercise, variation } = movement;
  const variations = catalogue
    .variationsOf(exercise.id)
    .filter((other) => !other.archived || other === variation);
  const choose = (id: string): void => navigation.setParams({ variationId: id });

  return (
    <Screen
      title={exercise.name}
      subtitle={describeExercise(exercise)}
      actions={!exercise.builtIn && <OwnActions exercise={exercise} />}
    >
      <Scroll>
        <ArchivedNotice movement={movement} />
        <VariationCard movement={movement} variations={variations} onChoose={choose} />
        <VariationResults variationId={variation.id}>
          <ExerciseGuide movement={movement} />
          <SkillLinks variationId={variation.id} />
          <VariationList movement={movement} variations={variations} onChoose={choose} />
        </VariationResults>
      </Scroll>
    </Screen>
  );
}

function OwnActions({ exercise }: { exercise: Exercise }): ReactNode {
  const navigation = useAppNavigation();
  const ids = { exerciseId: exercise.id };
  const remove = useRemoval(ids, exercise.name, () => navigation.goBack());
  return (
    <>
      <IconButton
        label="Edit"
        icon={Pencil}
        onPress={() => navigation.navigate('EditExercise', ids)}
      />
      <IconButton label="Delete" icon={Trash} onPress={remove} />
    </>
  );
}

import type { ReactNode } from 'react';
import type { Skill } from '../../domain/catalogue/types';
import { radius } from '../../ui/tokens';
import { useCatalogue } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { PhotoImage } from '../photos/photo-image';

/** The skill's photo, or else the picture of its final step. */
export function SkillThumbnail({ skill, size = 48 }: { skill: Skill; size?: number }): ReactNode {
  const catalogue = useCatalogue();
  if (skill.imageUri) {
    const frame = { width: size, height: size, borderRadius: radius.field };
    return <PhotoImage name={skill.imageUri} style={frame} />;
  }
  const final = skill.steps.at(-1);
  return (
    final && <MovementThumbnail movement={catalogue.movement(final.variationId)} size={size} />
  );
}

import type { ReactNode } from 'react';
import type { Skill } from '../../domain/catalogue/types';
import { emblemOf } from '../../domain/skills/emblem';
import { radius } from '../../ui/tokens';
import { useCatalogue } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { PhotoImage } from '../photos/photo-image';

export function SkillThumbnail({ skill, size = 48 }: { skill: Skill; size?: number }): ReactNode {
  const catalogue = useCatalogue();
  if (skill.imageUri) {
    const frame = { width: size, height: size, borderRadius: radius.field };
    return <PhotoImage name={skill.imageUri} style={frame} />;
  }
  const emblem = emblemOf(skill, catalogue);
  return emblem && <MovementThumbnail movement={emblem} size={size} />;
}

import type { Figure } from '../../src/domain/figures/format';
import { solveMotion } from '../../src/domain/figures/motion';
import { LIMBS, type PartName, partsNamed } from '../../src/domain/figures/parts';
import { LIMB_JOINTS } from '../../src/domain/figures/posture';

const LISTED: PartName[] = ['head', 'neck', 'hips', 'elbows', 'hands', 'knees', 'heels', 'toes'];

/** What the solver made of each key pose: its angles, and where the parts ended up. */
export function describePoses(figure: Figure): string {
  const motion = solveMotion(figure);
  return figure.poses
    .map((_, index) => {
      const { posture, parts } = motion(index).skeleton;
      const angles = LIMBS.map(
        (limb) =>
          `${limb} ${LIMB_JOINTS.map((joint) => `${joint} ${Math.round(posture[limb][joint])}`).join(' ')}`,
      );
      const places = LISTED.map(
        (name) =>
          `${name} ${partsNamed(name)
            .map((part) => `[${parts[part].at.map(Math.round).join()}]`)
            .join('')}`,
      );
      return `  ${index}: lean ${Math.round(posture.trunk.lean)}; ${angles.join('; ')}\n     ${places.join(' ')}`;
    })
    .join('\n');
}

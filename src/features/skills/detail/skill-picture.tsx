import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Skill } from '../../../domain/catalogue/types';
import { emblemOf } from '../../../domain/skills/emblem';
import { themedStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { useCatalogue } from '../../app-state/hooks';
import { AnimatedFigure } from '../../figures/animated-figure';
import { PhotoImage } from '../../photos/photo-image';

const HEIGHT = 170;

/** A photo where the trainee gave one, or else the figure in motion. */
export function SkillPicture({ skill }: { skill: Skill }): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  const emblem = emblemOf(skill, useCatalogue());
  const photo = skill.imageUri ?? emblem?.exercise.imageUri;
  const figureId = emblem?.variation.figureId;
  if (photo) {
    return <PhotoImage name={photo} label={skill.name} style={[styles.well, styles.photo]} />;
  }
  if (!figureId) return null;
  return (
    <View style={styles.well}>
      <AnimatedFigure figureId={figureId} label={skill.name} height={HEIGHT} paused={!focused} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  well: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.well,
  },
  photo: { height: HEIGHT },
}));

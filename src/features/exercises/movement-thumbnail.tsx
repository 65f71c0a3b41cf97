import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Movement } from '../../domain/catalogue/catalogue';
import { Icon } from '../../ui/icon';
import { themedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Figure } from '../figures/figure';
import { PhotoImage } from '../photos/photo-image';

interface MovementThumbnailProps {
  movement: Movement;
  size?: number;
}

export const MovementThumbnail = memo(function MovementThumbnail({
  movement,
  size = 48,
}: MovementThumbnailProps): ReactNode {
  const styles = useStyles();
  const { figureId } = movement.variation;
  const { imageUri } = movement.exercise;
  const style = [styles.well, { width: size, height: size }];
  if (imageUri) return <PhotoImage name={imageUri} style={style} />;
  return (
    <View style={style}>
      {figureId ? (
        <Figure figureId={figureId} size={size} />
      ) : (
        <Icon shape={Dumbbell} tone="muted" />
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colours.well,
  },
}));

import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useServices } from '../app-state/hooks';

interface PhotoImageProps {
  /** An `imageUri` as it is stored. */
  name: string;
  /** With a label the whole photo is shown. Without one it is a thumbnail, cropped to fill. */
  label?: string;
  /** Gives it its size. */
  style: ViewProps['style'];
}

/** A photo from app storage, or a placeholder where the file is missing or cannot be decoded. */
export function PhotoImage({ name, label, style }: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const { photos } = useServices();
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  // A recycled row still has the answer for its last photo.
  const uri = found?.name === name ? found.uri : undefined;

  useEffect(() => {
    let wanted = true;
    void photos
      .locate(name)
      .catch(() => null)
      .then((located) => wanted && setFound({ name, uri: located }));
    return () => void (wanted = false);
  }, [photos, name]);

  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': uri === null ? MISSING : label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {!!uri && (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode={label ? 'contain' : 'cover'}
          onError={() => setFound({ name, uri: null })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && <Icon shape={ImageOff} tone="muted" size={label ? 28 : 20} />}
      {uri === null && !!label && (
        <Text variant="detail" tone="muted" centred>
          {MISSING}
        </Text>
      )}
    </View>
  );
}

const MISSING = 'Photo unavailable';

const useStyles = themedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    backgroundColor: colours.well,
  },
}));

import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import type { Movement } from '../../domain/catalogue/catalogue';
import { movementName } from '../../domain/catalogue/movement-name';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';

export function VariationChoice({ movement }: { movement?: Movement }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        title={movement ? movementName(movement) : 'Choose exercise'}
        detail={movement && 'Change exercise'}
        leading={movement && <MovementThumbnail movement={movement} size={44} />}
        trailing={<Icon shape={ChevronsUpDown} tone="muted" size={18} />}
        onPress={() => navigation.navigate('StatsPicker')}
      />
    </RowGroup>
  );
}

import BookOpen from 'lucide-react-native/icons/book-open';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../navigation/routes';

/** The two ways to a routine without typing one in. */
export function RoutineIdeas(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        title="Starter programmes"
        detail="Ready-made, and set to your level"
        leading={<Icon shape={BookOpen} tone="accentInk" />}
        onPress={() => navigation.navigate('Programmes')}
      />
      <ListRow
        title="Build a routine from my goals"
        detail="For your equipment and your time"
        leading={<Icon shape={Target} tone="accentInk" />}
        onPress={() => navigation.navigate('RoutineBuilder')}
      />
    </RowGroup>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { programmes } from '../../catalogue/programmes';
import { routinesOf } from '../../domain/coaching/programme';
import { RowGroup } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { space } from '../../ui/tokens';
import { useServices } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useAppNavigation } from '../navigation/routes';
import { FigureStrip } from '../routines/figure-strip';
import { ProgrammeFacts } from './programme-facts';
import { useTrainee } from './use-trainee';

export function ProgrammesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { newId } = useServices();
  return (
    <Screen title="Starter programmes">
      <Scroll>
        <Loaded query={useTrainee()}>
          {(trainee) =>
            programmes.map((programme) => (
              <RowGroup key={programme.id}>
                <ListRow
                  title={programme.name}
                  detail={programme.summary}
                  onPress={() => navigation.navigate('Programme', { programmeId: programme.id })}
                >
                  <Stack gap="sm" style={styles.glance}>
                    <FigureStrip
                      items={routinesOf(programme, trainee, newId).flatMap(({ items }) => items)}
                    />
                    <ProgrammeFacts programme={programme} />
                  </Stack>
                </ListRow>
              </RowGroup>
            ))
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ glance: { paddingTop: space.sm, paddingBottom: 2 } });

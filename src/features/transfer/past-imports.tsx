import type { ReactNode } from 'react';
import { observePastImports } from '../../data/imports';
import { describeImport } from '../../domain/import/describe-import';
import { dayOf } from '../../domain/time/day';
import { factLine } from '../../domain/words';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useUndoImport } from './use-undo-import';
import type { Progress } from './use-work';

export function PastImports({ progress }: { progress: Progress }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const undo = useUndoImport(progress);
  return (
    <Loaded query={useQuery(observePastImports)}>
      {(imports) =>
        imports.length > 0 && (
          <Section title="Earlier imports">
            <RowGroup>
              {imports.map((past) => (
                <ListRow
                  key={past.id}
                  title={past.fileName}
                  detail={factLine(
                    format.recentDay(dayOf(past.importedAt), today),
                    describeImport(past, format),
                  )}
                  action={
                    <Button
                      label="Undo"
                      aria-label={`Undo ${past.fileName}`}
                      small
                      kind="quiet"
                      tone="accentInk"
                      onPress={() => undo(past)}
                    />
                  }
                />
              ))}
            </RowGroup>
          </Section>
        )
      }
    </Loaded>
  );
}

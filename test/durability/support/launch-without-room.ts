import { firstValueFrom } from 'rxjs';
import { createNodeSql } from '../../../dev/node/node-sql';
import { observeMonths } from '../../../src/data/history/months';
import { createStore } from '../../../src/data/store';

// Prints how many workouts History lists. It is started where no file may grow by a byte.
void createStore(createNodeSql(process.argv[2]))
  .read((db) => firstValueFrom(observeMonths(db, null)))
  .then((months) => process.stdout.write(String(months.flat().length), () => process.exit()));

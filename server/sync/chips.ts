import {isAthlete} from '../../domain/model';
import type {Db} from '../db/database';
import type {Change} from './readChanges';
import {anyOf} from './records';

/**
 * The ids of the athletes who ask for a chip that another has. It goes by how things will stand
 * after all these changes, so two athletes can swap.
 */
export async function athletesDeniedTheirChip(
  trx: Db,
  ownerId: string,
  changes: Change[],
): Promise<Set<string>> {
  const wanted = new Map<string, string>();
  for (const {data} of changes) {
    if (data && isAthlete(data) && data.chipId) {
      wanted.set(data.id, data.chipId);
    }
  }
  const denied = new Set<string>();
  if (wanted.size === 0) {
    return denied;
  }
  const changing = new Set(changes.map(({id}) => id));
  const wearers = await trx
    .selectFrom('records')
    .select(['id', 'chip_id'])
    .where('owner_id', '=', ownerId)
    .where('chip_id', '=', anyOf([...wanted.values()]))
    .execute();
  const keepers = new Map(
    wearers
      .filter(
        ({id, chip_id}) => !changing.has(id) || wanted.get(id) === chip_id,
      )
      .map(({id, chip_id}) => [chip_id, id]),
  );
  for (const [id, chipId] of wanted) {
    if ((keepers.get(chipId) ?? id) === id) {
      keepers.set(chipId, id);
    } else {
      denied.add(id);
    }
  }
  return denied;
}

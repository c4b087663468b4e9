import type {InboxShare} from '../../../domain/api';
import type {SafeStorage} from '../disk';
import type {Notifier} from '../ports';

const THING = {exercise: 'an exercise', workout: 'a workout'};

/** Notifies of each share once on this device, also across launches. */
export async function announceShares(
  notifier: Notifier,
  storage: SafeStorage,
  userId: string,
  pending: readonly InboxShare[],
): Promise<void> {
  const key = `announced/${userId}`;
  const announced = await storage.readOne(
    key,
    text => new Set<string>(JSON.parse(text)),
  );
  const fresh = pending.filter(({id}) => !announced?.has(id));
  if (fresh.length === 0) {
    return;
  }
  // An answered share never comes back, so only the pending ones need remembering.
  void storage.write([[key, JSON.stringify(pending.map(({id}) => id))]]);
  await notifier.register();
  for (const {id, kind, name, from} of fresh) {
    await notifier.notify({
      id,
      title: `${from.displayName} shared ${THING[kind]}`,
      body: name,
    });
  }
}

import { selectChoices } from '../../db/people/choices.js';
import { deleteRecord, saveRecord } from '../../db/statements.js';

/** A synced set of things that the user has turned away, each with a label by which to restore it. */
export function createChoices({ db, clock }, kind) {
  const idOf = (target) => `${kind}:${target}`;
  const list = () => selectChoices(db, kind);
  return {
    list,
    targets: async () => new Set((await list()).map(({ target }) => target)),
    add: (target, label) =>
      db.write([saveRecord('people_choices', { id: idOf(target), kind, target, label }, clock.stamp())]),
    remove: (target) => db.write([deleteRecord('people_choices', idOf(target), clock.stamp())]),
  };
}

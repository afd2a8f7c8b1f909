import { assert, integer, nat, property } from 'fast-check';

import {
  applyAgendaChange,
  buildMoveChange,
  type AgendaChange,
} from '@/utils/agenda/agenda-changes';
import { buildAgendaItem } from '@tests/support/factories';

it('moves an item to the requested index, also when the change is applied twice', () => {
  assert(
    property(integer({ min: 1, max: 12 }), nat(), nat(), (length, fromSeed, toSeed) => {
      const items = Array.from({ length }, () => buildAgendaItem());
      const expectedItems = [...items];
      const [item] = expectedItems.splice(fromSeed % length, 1);
      expectedItems.splice(toSeed % length, 0, item);
      const change = buildMoveChange(items, item.id, toSeed % length) as AgendaChange;

      const movedItems = applyAgendaChange(items, change);

      expect(movedItems).toEqual(expectedItems);
      expect(applyAgendaChange(movedItems, change)).toEqual(expectedItems);
    }),
  );
});

it('does not add an item that a poll has already delivered', () => {
  const items = [buildAgendaItem()];

  expect(applyAgendaChange(items, { type: 'add', items })).toEqual(items);
});

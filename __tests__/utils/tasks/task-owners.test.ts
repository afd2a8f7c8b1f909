import { getShortLabel, listDistinctOwners, searchOwners } from '@/utils/tasks/task-owners';
import { ADA } from '@tests/support/factories';

const TOMAS = { email: 'ruiz@test.example', name: 'Tomás Ruiz' };

it('omits a guest without an address', () => {
  expect(listDistinctOwners([{ email: null, name: 'Guest' }, ADA])).toEqual([ADA]);
});

it('finds an owner without regard to case or accents', () => {
  expect(searchOwners([ADA, TOMAS], 'TOMAS')).toEqual([TOMAS]);
});

it('returns the known person for their address in another letter case', () => {
  expect(searchOwners([ADA, TOMAS], 'Ruiz@Test.Example')).toEqual([TOMAS]);
});

it('returns no owner for an incomplete address', () => {
  expect(searchOwners([ADA], 'june@test')).toEqual([]);
});

it('labels owners who share a first name with their full names', () => {
  const namesake = { email: 'lind@test.example', name: 'Ada Lind' };
  const owners = [ADA, namesake, TOMAS];

  const labels = owners.map((owner) => getShortLabel(owner, owners));

  expect(labels).toEqual(['Ada Okafor', 'Ada Lind', 'Tomás']);
});

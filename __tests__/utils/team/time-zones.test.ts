import { searchTimeZones } from '@/utils/team/time-zones';

const TIME_ZONES = [
  ['America/Sao_Paulo', 'São Paulo', 'Brazil', 'Brasilia Time', 'UTC-03:00'],
  ['Asia/Kolkata', 'Kolkata', 'India', 'India Time', 'UTC+05:30'],
  ['Europe/Athens', 'Athens', 'Greece', 'Eastern European Time', 'UTC+02:00'],
].map(([id, city, country, name, offset]) => ({ id, city, country, name, offset }));

function listCities(query: string, selectedId = '') {
  return searchTimeZones(TIME_ZONES, query, selectedId).map(({ city }) => city);
}

it.each([
  [' SAO paulo', 'São Paulo'],
  ['America/Sao_Paulo', 'São Paulo'],
  ['Athens, Greece', 'Athens'],
  ['utc+5', 'Kolkata'],
])('finds %j', (query, expectedCity) => {
  expect(listCities(query)).toEqual([expectedCity]);
});

it('lists the selected zone first and the others by city', () => {
  expect(listCities('', 'Asia/Kolkata')).toEqual(['Kolkata', 'Athens', 'São Paulo']);
});

import { millisecondsInDay } from 'date-fns/constants';

import { buildMeeting, buildNote } from '@tests/support/factories';
import { startDevice } from '@tests/support/start-device';

describe.each([
  ['a day fast', -millisecondsInDay],
  ['a day slow', millisecondsInDay],
])('with a device clock that is %s', (_name, offsetMs) => {
  async function startSkewedDevice() {
    const device = await startDevice();
    device.server.setClockOffset(offsetMs);
    await device.poll();
    return device;
  }

  it("stamps a note with the server's time", async () => {
    const device = await startSkewedDevice();

    const note = await device.addNote('Budget freeze');

    expect(Date.parse(note.updatedAt)).toBe(Date.now() + offsetMs);
  });

  it('still does after an offline restart', async () => {
    const device = await startSkewedDevice();
    await device.goOffline();
    await device.restart();

    const note = await device.addNote('Budget freeze');

    expect(Date.parse(note.updatedAt)).toBe(Date.now() + offsetMs);
  });
});

it('stamps an edit later than the displayed record when the clock is behind it', async () => {
  const note = buildNote({ updatedAt: '2100-01-01T00:00:00.000Z' });
  const device = await startDevice({ meeting: buildMeeting({ notes: [note] }) });

  await device.write(({ updateNote }) => updateNote(note, { text: 'Edited' }));

  expect(device.server.records.meetings[0].notes[0].updatedAt).toBe('2100-01-01T00:00:00.001Z');
});

it('keeps notes in writing order when the clock moves back', async () => {
  const device = await startDevice();
  await device.goOffline();
  await device.addNote('First');
  jest.setSystemTime(Date.now() - millisecondsInDay);

  await device.addNote('Second');

  expect(device.getNoteTexts()).toEqual(['First', 'Second']);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { flushPromises } from '@tests/support/flush-promises';
import { MEETING_ROUTE, NOTE_ROUTE } from '@tests/support/routes';
import { startDevice } from '@tests/support/start-device';
import { rejectStorageRemovals, rejectStorageWrites, restoreStorage } from '@tests/support/storage';

type Device = Awaited<ReturnType<typeof startDevice>>;

interface Run {
  device: Device;
  /** The text of every accepted note by id, in writing order. */
  expectedTexts: Map<string, string>;
  releases: (() => void)[];
}

const ignoreRejection = () => undefined;

function selectNote({ device }: Run, seed: number) {
  const notes = device.getMeeting()?.notes ?? [];
  return notes[seed % notes.length];
}

async function createNote({ device, expectedTexts }: Run, seed: number) {
  const input = { kind: seed % 3 === 0 ? 'task' : 'note', text: `Note ${seed}` } as const;
  await device
    .write((actions) => actions.createNote(input))
    .then((note) => expectedTexts.set(note.id, note.text), ignoreRejection);
}

const WRITE_STEPS = {
  createNote,
  createTwoNotesAtOnce: (run: Run, seed: number) =>
    Promise.all([createNote(run, seed), createNote(run, seed + 1)]),
  async editNote(run: Run, seed: number) {
    const note = selectNote(run, seed);
    if (!note) return;
    await run.device
      .write(({ updateNote }) => updateNote(note, { text: `Edit ${seed}` }))
      .then(() => run.expectedTexts.set(note.id, `Edit ${seed}`), ignoreRejection);
  },
  async deleteNote(run: Run, seed: number) {
    const note = selectNote(run, seed);
    if (!note) return;
    await run.device
      .write(({ deleteNote }) => deleteNote(note, 'delete'))
      .then(() => run.expectedTexts.delete(note.id), ignoreRejection);
  },
};

const NETWORK_STEPS = {
  goOffline: ({ device }: Run) => device.goOffline(),
  goOnline: ({ device }: Run) => device.goOnline(),
  enterPortal: ({ device }: Run) => device.server.setConnection('portal'),
  // The retry after a lost response is a duplicate delivery.
  loseCreateResponse: ({ device }: Run) => device.server.loseNextResponse('put', NOTE_ROUTE),
  loseEditResponse: ({ device }: Run) => device.server.loseNextResponse('patch', NOTE_ROUTE),
  delayWrite: (run: Run) =>
    run.releases.push(run.device.server.delayNextResponse('put', NOTE_ROUTE)),
  delayPoll: (run: Run) =>
    run.releases.push(run.device.server.delayNextResponse('get', MEETING_ROUTE)),
  releaseResponse: ({ releases }: Run) => releases.shift()?.(),
  poll: ({ device }: Run) => void device.poll(),
  advanceTime: () => jest.advanceTimersByTimeAsync(5000),
  restart: ({ device }: Run) => device.restart(),
};

const STORAGE_STEPS = {
  failWrites: () => rejectStorageWrites(),
  failRemovals: rejectStorageRemovals,
  restoreStorage,
};

const STEPS = { ...WRITE_STEPS, ...NETWORK_STEPS, ...STORAGE_STEPS };

function generateSteps(faultSteps: object) {
  const name = fc.oneof(
    fc.constantFrom(...Object.keys(WRITE_STEPS)),
    fc.constantFrom(...Object.keys(faultSteps)),
  );
  return fc.array(fc.tuple(name, fc.nat(1000)), { maxLength: 40, size: 'max' });
}

async function runSteps(steps: [string, number][], checkStep = (_run: Run) => {}) {
  restoreStorage();
  await AsyncStorage.clear();
  const run: Run = { device: await startDevice(), expectedTexts: new Map(), releases: [] };
  for (const [name, seed] of steps) {
    await STEPS[name](run, seed);
    await flushPromises();
    checkStep(run);
  }
  return run;
}

async function recoverFromFaults({ device, releases }: Run) {
  restoreStorage();
  releases.forEach((release) => release());
  await device.goOnline();
  await device.restart();
  await jest.advanceTimersByTimeAsync(40 * 30_000);
}

it('delivers every accepted write exactly once, whatever fails', async () => {
  await fc.assert(
    fc.asyncProperty(generateSteps({ ...NETWORK_STEPS, ...STORAGE_STEPS }), async (steps) => {
      const run = await runSteps(steps);

      await recoverFromFaults(run);

      const { notes, tasks } = run.device.server.records.meetings[0];
      expect(notes.map(({ id, text }) => [id, text])).toEqual([...run.expectedTexts]);
      expect(tasks.map(({ id }) => id)).toEqual(notes.flatMap(({ taskId }) => taskId ?? []));
      expect(run.device.getEntries()).toEqual([]);
    }),
    { numRuns: 150 },
  );
});

it('displays exactly the accepted notes after every step, whatever the network does', async () => {
  await fc.assert(
    fc.asyncProperty(generateSteps(NETWORK_STEPS), async (steps) => {
      await runSteps(steps, ({ device, expectedTexts }) =>
        expect(device.getNoteTexts()).toEqual([...expectedTexts.values()]),
      );
    }),
    { numRuns: 150 },
  );
});

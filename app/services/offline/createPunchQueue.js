import { unanswered } from '../api/ApiError.js';
import { createPunchSender } from './createPunchSender.js';
import { createPunchStore } from './createPunchStore.js';
import { createRetryLoop } from './createRetryLoop.js';
import { isWaiting } from './punchEntry.js';

/** How long a person is kept watching a spinner before "Will send when online". */
const PATIENCE_MS = 30_000;

const isDeactivated = (entry) => entry.state === 'refused' && entry.code === 'account_inactive';
const asQueued = (entry) => isWaiting(entry) && !entry.offlineQueued && { offlineQueued: true };
const asSeen = (entry) => entry.state === 'answered' && !entry.seen && { seen: true };

/**
 * The one path of a punch, online or not: saved first, then sent in order under its owner's token.
 * Free of React Native, so that Node can drive it too. See docs/offline-queue.md.
 */
export function createPunchQueue(parts) {
  const { client, timekeeper, withLock, newId, platform, setTimer, random } = parts;
  const store = createPunchStore(parts);
  const send = createPunchSender({ ...parts, store });
  const listeners = new Set();
  let state = {
    employeeId: null,
    entries: [],
    loaded: false,
    sending: false,
    followedId: null,
    reachable: true,
  };
  let loop = null;
  let stopPatience = () => {};
  let latestLoad = Promise.resolve();

  function publish(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** Someone who was deactivated cannot sign in, yet must be able to show HR what was not sent. */
  async function load() {
    const { employeeId } = state;
    const stored = await store.list(employeeId).catch(() => state.entries);
    if (employeeId !== state.employeeId) return;
    publish({ entries: employeeId ? stored : stored.filter(isDeactivated), loaded: true });
  }

  // One at a time, so that an older reading never lands on a newer one.
  const reload = () => (latestLoad = latestLoad.then(load, load));

  async function change(entry, changesFor) {
    await store.update(entry, changesFor).catch(() => {});
    await reload();
  }

  async function changeAll(employeeId, changesFor) {
    for (const entry of (await store.list(employeeId)).filter(changesFor))
      await store.update(entry, changesFor);
    await reload();
  }

  async function sendOldest(employeeId) {
    const entry = (await store.list(employeeId)).find(isWaiting);
    if (entry) await send(entry);
    await reload();
    if (entry) await store.sweep();
    return Boolean(entry);
  }

  const flush = () => loop?.wake() ?? Promise.resolve();

  /** Turns to this employee's queue and sends it, or with null stops sending. Nothing is erased. */
  async function open(employeeId) {
    loop?.stop();
    loop = null;
    publish({ employeeId, entries: [], loaded: false, sending: false, followedId: null });
    if (!employeeId) return reload();

    const opened = createRetryLoop({
      // The lock keeps a second browser tab from overtaking this one.
      step: () => withLock(`punch-sender:${employeeId}`, () => sendOldest(employeeId)),
      onGiveUp: () => changeAll(employeeId, asQueued),
      onBusy: (sending) => loop === opened && publish({ sending }),
      setTimer,
      random,
    });
    loop = opened;
    // Nobody is waiting for what an earlier launch left. An account that signs in is active again.
    const resume = (entry) =>
      isDeactivated(entry)
        ? { state: 'waiting', offlineQueued: true }
        : entry.id !== state.followedId && asQueued(entry);
    await changeAll(employeeId, resume).catch(reload);
    await store.sweep();
    opened.wake();
  }

  /** Resolves once the punch is on disk. The person is then taken to be watching it, until `unfollow`. */
  async function save(draft) {
    const { employeeId } = state;
    if (!employeeId) throw unanswered('signed_out');
    const moment = draft.moment ?? timekeeper.markMoment();
    const entry = await store.add({ id: newId(), employeeId, platform, draft: { ...draft, moment } });
    stopPatience();
    stopPatience = setTimer(() => change(entry, asQueued), PATIENCE_MS);
    publish({ followedId: entry.id });
    await reload();
    flush();
    return entry;
  }

  /** The person has left the result: a verdict shown there has been seen, and one still to come is late. */
  async function unfollow(entry) {
    const shown = state.entries.find(({ id }) => id === entry.id);
    if (state.followedId === entry.id) stopPatience();
    await change(entry, shown?.state === 'answered' ? asSeen : asQueued);
    if (state.followedId === entry.id) publish({ followedId: null });
  }

  async function removeWhere(isDone) {
    const removals = await Promise.allSettled(state.entries.filter(isDone).map(store.remove));
    if (!removals.some(({ status }) => status === 'fulfilled')) return;
    await store.sweep();
    await reload();
  }

  client.session.onEnded(({ code, message, employeeId }) => {
    if (code !== 'account_inactive') return;
    changeAll(employeeId, (entry) => isWaiting(entry) && { state: 'refused', code, message }).catch(() => {});
  });

  return {
    open,
    save,
    unfollow,
    flush,
    reload,
    setReachable: (reachable) => publish({ reachable }),
    markSeen: (entry) => change(entry, asSeen),
    /** Drops seen verdicts among `ids`, once the cached day holds them. */
    forgetAnswered: (ids) => removeWhere(({ id, seen }) => seen && ids.includes(id)),
    /** Only at the person's word, and never a punch that can still be sent. */
    discard: (entry) => removeWhere((each) => each.id === entry.id && !isWaiting(each)),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

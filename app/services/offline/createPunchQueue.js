import { isHr } from '../../../rules/access.js';
import { unanswered } from '../api/ApiError.js';
import { createLostPunchSender } from './createLostPunchSender.js';
import { createPunchSender } from './createPunchSender.js';
import { createPunchStore } from './createPunchStore.js';
import { createRetryLoop } from './createRetryLoop.js';
import { isOfDeactivated, isWaiting } from './punchEntry.js';

/** How long a person is kept watching a spinner before "Will send when online". */
const PATIENCE_MS = 30_000;

const asQueued = (entry) => isWaiting(entry) && !entry.offlineQueued && { offlineQueued: true };
const asSeen = (entry) => entry.state === 'answered' && !entry.seen && { seen: true };
// Only the receipt stays: positions and scores are not left lying on a phone that may be shared.
const asSettled = () => ({ state: 'settled', record: null, punch: null, steps: null, frames: [] });

/**
 * The one path of a punch, online or not: saved first, then sent in order under its owner's token.
 * Free of React Native, so that Node can drive it too. See docs/offline-queue.md.
 */
export function createPunchQueue(parts) {
  const { client, timekeeper, withLock, newId, platform, setTimer, random } = parts;
  const store = createPunchStore(parts);
  async function onResent() {
    await reload();
    publish({ resentCount: state.resentCount + 1 });
  }
  const resendLost = createLostPunchSender({ ...parts, store, onResent });
  const send = createPunchSender({ ...parts, store, resendLost });
  const listeners = new Set();
  let state = {
    employeeId: null,
    entries: [],
    loaded: false,
    sending: false,
    followedId: null,
    reachable: true,
    resentCount: 0,
  };
  let owner = {};
  let loop = null;
  let lostLoop = null;
  let stopPatience = () => {};
  let latestLoad = Promise.resolve();

  function publish(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** Someone who was deactivated cannot sign in, so what they did not send shows at Sign-in, and to HR. */
  async function load() {
    const { employeeId } = state;
    const seesDeactivated = !employeeId || isHr(owner);
    const stored = await store.list(seesDeactivated ? null : employeeId).catch(() => state.entries);
    if (employeeId !== state.employeeId) return;
    const isShown = (entry) =>
      entry.employeeId === employeeId ? entry.state !== 'settled' : isOfDeactivated(entry);
    publish({ entries: stored.filter(isShown), loaded: true });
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
    if (!entry) return false;
    await store.sweep();
    // A verdict can change an earlier one, whose receipt is then out of date.
    lostLoop?.wake();
    return true;
  }

  const flush = () => loop?.wake() ?? Promise.resolve();

  /** Sends what is waiting, and whatever the server has lost. */
  function catchUp() {
    lostLoop?.wake();
    return flush();
  }

  /**
   * Turns to this employee's queue and sends it, or with null stops sending. Nothing is erased.
   * `profile` is their `{fullName, role}`.
   */
  async function open(employeeId, profile = {}) {
    [loop, lostLoop].forEach((running) => running?.stop());
    loop = null;
    lostLoop = null;
    owner = profile;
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
    // A loop of its own, so that a question which hangs holds up no punch.
    lostLoop = createRetryLoop({ step: () => resendLost(employeeId), setTimer, random });
    // Nobody is waiting for what an earlier launch left. An account that signs in is active again.
    const resume = (entry) =>
      (isOfDeactivated(entry) || (isWaiting(entry) && entry.id !== state.followedId)) && {
        state: 'waiting',
        offlineQueued: true,
        employeeName: profile.fullName,
      };
    await changeAll(employeeId, resume).catch(reload);
    await store.sweep();
    if (loop === opened) catchUp();
  }

  /** Resolves once the punch is on disk. The person is then taken to be watching it, until `unfollow`. */
  async function save(draft) {
    const { employeeId } = state;
    if (!employeeId) throw unanswered('signed_out');
    const moment = draft.moment ?? timekeeper.markMoment();
    const entry = await store.add({
      id: newId(),
      employeeId,
      employeeName: owner.fullName,
      platform,
      draft: { ...draft, moment },
    });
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

  async function forgetAnswered(ids) {
    const done = state.entries.filter(({ id, seen, record }) => seen && record && ids.includes(id));
    if (done.length === 0) return;
    await Promise.allSettled(done.map((entry) => store.update(entry, ({ record }) => record && asSettled())));
    await reload();
  }

  async function discard({ id }) {
    const entry = state.entries.find((each) => each.id === id);
    if (!state.employeeId || !entry || isWaiting(entry)) return;
    await store.remove(entry).catch(() => {});
    await store.sweep();
    await reload();
  }

  const setReachable = (reachable) => reachable !== state.reachable && publish({ reachable });
  client.onReply(() => setReachable(true));

  client.session.onEnded(({ code, message, employeeId }) => {
    if (code !== 'account_inactive') return;
    changeAll(employeeId, (entry) => isWaiting(entry) && { state: 'refused', code, message }).catch(() => {});
  });

  return {
    open,
    save,
    unfollow,
    flush,
    catchUp,
    reload,
    setReachable,
    markSeen: (entry) => change(entry, asSeen),
    /** Keeps only the receipts of seen verdicts among `ids`, once the cached day holds them. */
    forgetAnswered,
    /** Only at the word of its owner or HR, and never a punch that is waiting to be sent. */
    discard,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

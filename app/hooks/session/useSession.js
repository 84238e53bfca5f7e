import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { sessionResumed, signedIn, signedOut } from '../../redux/sessionSlice';
import { store, storeRestored } from '../../redux/store';
import { onSessionEnded, restoreSession, signOut, startSession } from '../../services/api/client';
import { fetchProfile } from '../../services/api/profile';
import { queryClient } from '../../services/queryClient';

function leave(dispatch, reason) {
  dispatch(signedOut(reason));
  queryClient.clear();
}

/** The tokens say who is signed in. The kept profile is used when it is theirs, so no network is needed. */
async function resume() {
  const [employeeId] = await Promise.all([restoreSession(), storeRestored]);
  if (!employeeId) return signedOut();
  const kept = store.getState().session.employee;
  return sessionResumed(kept?.id === employeeId ? kept : await fetchProfile());
}

/** Restores the session at launch and follows its end. True once it is known who, if anyone, is signed in. */
export function useSessionLifecycle() {
  const dispatch = useDispatch();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    resume()
      .catch(() => signedOut())
      .then((action) => {
        dispatch(action);
        setReady(true);
      });
    const stopListening = onSessionEnded(({ message }) => leave(dispatch, message));
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopListening();
      foreground.remove();
    };
  }, [dispatch]);

  return ready;
}

/** Gives the function that takes a sign-in reply and opens the signed-in app. */
export function useEnterSession() {
  const dispatch = useDispatch();
  return async (reply) => {
    await startSession(reply);
    queryClient.clear();
    dispatch(signedIn(reply.employee));
  };
}

/** Gives the function that signs out. Unsent punches stay on the phone. */
export function useSignOut() {
  const dispatch = useDispatch();
  return () => signOut().finally(() => leave(dispatch));
}

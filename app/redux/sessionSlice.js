import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT = { employee: null, justSignedIn: false, endedBecause: null };

/** The profile is kept so that the app opens in airplane mode. Tokens are never kept here. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (_, { payload }) => ({ ...SIGNED_OUT, employee: payload, justSignedIn: true }),
    sessionResumed: (_, { payload }) => ({ ...SIGNED_OUT, employee: payload }),
    /** The payload, when the server ended the session, is the sentence that Sign-in shows. */
    signedOut: (_, { payload = null }) => ({ ...SIGNED_OUT, endedBecause: payload }),
    profileUpdated(state, { payload }) {
      if (state.employee?.id === payload.id) Object.assign(state.employee, payload);
    },
  },
});

export const { signedIn, sessionResumed, signedOut, profileUpdated } = sessionSlice.actions;

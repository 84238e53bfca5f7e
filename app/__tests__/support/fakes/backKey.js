import { BackHandler } from 'react-native';

const handlers = [];

BackHandler.addEventListener = (_, handler) => {
  handlers.push(handler);
  return { remove: () => handlers.includes(handler) && handlers.splice(handlers.indexOf(handler), 1) };
};

/** Android's back key: the latest handler is asked first, until one takes it. */
export const backKey = { press: () => handlers.toReversed().some((handler) => handler()) };

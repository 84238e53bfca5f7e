import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/** `await confirm({title, message, confirmLabel, cancelLabel?, danger?})` is true when the person agrees. */
export const useConfirm = () => useContext(ConfirmContext);

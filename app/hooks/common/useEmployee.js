import { useSelector } from 'react-redux';
import { isHr } from '../../../rules/access.js';

// A screen can draw once more between sign-out and its removal.
const NOBODY = Object.freeze({});

/** The signed-in employee, as last heard from the server. */
export const useEmployee = () => useSelector((state) => state.session.employee ?? NOBODY);

export const useIsHr = () => isHr(useEmployee());

import { discardPhoto } from './photo';

/** Removes a picker's temporary copy, which may hold medical or pay details. */
export const discardPicked = ({ uri }) => discardPhoto(uri);

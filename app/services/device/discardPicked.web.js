export const discardPicked = ({ uri }) => URL.revokeObjectURL(uri);

/** A phone's reader is built in. */
export const prepareQrReader = async () => {};

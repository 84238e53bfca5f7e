export { v7 as newId } from 'uuid';

/** How an instant is stored: ISO text, which sorts by time. */
export const iso = (instant) => new Date(instant).toISOString();

export const toFlag = (value) => (value == null ? null : Number(value));
export const fromFlag = (flag) => (flag == null ? null : flag === 1);

export const toJson = (value) => (value == null ? null : JSON.stringify(value));
export const fromJson = (text) => (text == null ? null : JSON.parse(text));

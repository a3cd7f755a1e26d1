/** The id of a record about to be created. Make it once per form, so that sending twice creates one record. */
export { randomUUID as newId } from 'expo-crypto';

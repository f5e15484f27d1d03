import { UserError } from '../formats/UserError.js';

// As SQLite, browsers, Node, Android and iOS each put it.
const NO_ROOM = /SQLITE_FULL|disk is full|quota|ENOSPC|(no|enough|out of) space|storage-full/i;

export const isStorageFull = (error) => NO_ROOM.test(`${error.name} ${error.code} ${error.message}`);

/** The error of a failed write: in the user's words if storage is full, and otherwise as it was. */
export const explainedIfFull = (error) =>
  isStorageFull(error)
    ? new UserError('This device is out of storage, so that was not saved. Free some space and try again.', {
        code: 'storage-full',
        cause: error,
      })
    : error;

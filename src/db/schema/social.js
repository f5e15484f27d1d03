export const sql = '';

export const tables = {};

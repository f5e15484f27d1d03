export const sql = `
-- The user's replies and the answers to them. A sent reply's outbox job has the same id.
CREATE TABLE letters (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL,
  outgoing INTEGER NOT NULL,
  parentId TEXT,                          -- the letter that this one answers
  address TEXT NOT NULL,                  -- whom it went to, or where an answer to it should go
  senderName TEXT,
  senderAddress TEXT,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  attachmentCount INTEGER NOT NULL DEFAULT 0,
  messageId TEXT,                         -- null for a reply that was handed to the mail app
  ancestorIds TEXT NOT NULL DEFAULT '[]', -- JSON: the Message-IDs before it in its thread
  at INTEGER NOT NULL,
  sentAt INTEGER,
  bounce TEXT,                            -- why it came back
  seenAt INTEGER,
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX letters_by_item ON letters (itemId, at);
CREATE INDEX letters_by_message ON letters (messageId);
CREATE INDEX letters_by_address ON letters (address);
CREATE INDEX unseen_answers ON letters (itemId) WHERE NOT outgoing AND seenAt IS NULL;

CREATE TABLE reply_drafts (
  id TEXT PRIMARY KEY, -- the id of the answer that it answers, or else of the post
  itemId TEXT NOT NULL,
  address TEXT NOT NULL,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE newsletter_addresses (
  id TEXT PRIMARY KEY, -- the address
  createdAt INTEGER NOT NULL,
  testId TEXT,         -- the Message-ID of a test mail that is on its way
  testFailure TEXT,
  verifiedAt INTEGER,
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);

-- Mail that was dealt with, so that a cleared issue or a mended bounce does not come back.
CREATE TABLE handled_mail (id TEXT PRIMARY KEY);
`;

export const tables = {
  letters: 'backup',
  reply_drafts: 'backup',
  newsletter_addresses: 'sync',
  handled_mail: 'backup',
};

export const keptItems = [
  'SELECT itemId FROM letters WHERE NOT deleted',
  'SELECT itemId FROM reply_drafts WHERE NOT deleted',
];

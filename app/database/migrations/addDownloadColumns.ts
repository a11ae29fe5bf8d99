export const ADD_DOWNLOAD_COLUMNS = [
  'ALTER TABLE models ADD COLUMN url TEXT',
  'ALTER TABLE models ADD COLUMN sha256 TEXT',
  'ALTER TABLE models ADD COLUMN etag TEXT',
  'ALTER TABLE models ADD COLUMN pauseReason TEXT',
  'ALTER TABLE models ADD COLUMN failureReason TEXT',
];

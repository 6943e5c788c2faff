/** The entry point through which the app loads the backup format on demand. */
export { openBackup } from './open-backup';
export { writeBackup } from './write-backup';

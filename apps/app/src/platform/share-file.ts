export { exportFile as shareFile } from './export-file';

/** On a phone, the share sheet also saves files. */
export const CAN_DOWNLOAD: boolean = false;

export function canSharePdf(): boolean {
  return true;
}

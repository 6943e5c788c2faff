/**
 * Stamps decide which value wins, but cannot tell a correction from a concurrent edit. This module
 * makes that distinction. It affects only what is reported, never the merged record.
 */
import isDeepEqual from 'fast-deep-equal';
import type { CollectionName, RecordOf } from '../records/collections';
import { getStamp, splitIntoGroups, type GroupValue } from '../records/field-groups';
import { chooseWinners, type GroupDecision } from './choose-winners';

/** The key in `origins` that stands for every group without a key of its own. */
export const CREATION = '*';

interface Origin {
  deviceId: string;
  /** The time of the commit, by the server's clock. */
  timeMs: number;
}

export interface StoredVersion<Name extends CollectionName> {
  record: RecordOf<Name>;
  /** The push that wrote each group. */
  origins: Record<string, Origin>;
}

/** Per group that a device changed, the value that it had from the server (`null` for none). */
export type ReplacedValues = Record<string, GroupValue | null>;

export interface IncomingVersion<Name extends CollectionName> {
  record: RecordOf<Name>;
  /** `null` if the device created the record. */
  replacedValues: ReplacedValues | null;
}

export interface Sender extends Origin {
  /** While refilling a restored server: the time of the last commit that the device saw before. */
  restoredAfterMs: number | null;
}

export function listReplacedValues<Name extends CollectionName>(
  collection: Name,
  serverVersion: RecordOf<Name>,
  localVersion: RecordOf<Name>,
): ReplacedValues {
  const serverValues = splitIntoGroups(collection, serverVersion);
  const differences = chooseWinners(collection, {
    existing: serverVersion,
    incoming: localVersion,
  });
  return Object.fromEntries(
    differences.map(({ group }) => [group, serverValues.get(group) ?? null]),
  );
}

/** Returns the decisions in which the winner's author had not seen the losing value. */
export function filterConcurrentDecisions<Name extends CollectionName>(
  collection: Name,
  { stored, incoming }: { stored: StoredVersion<Name>; incoming: IncomingVersion<Name> },
  sender: Sender,
  decisions: GroupDecision[],
): GroupDecision[] {
  const storedValues = splitIntoGroups(collection, stored.record);
  const { replacedValues } = incoming;

  return decisions.filter(({ group, winner, hasDifferentValues }) => {
    if (!hasDifferentValues) return false;
    const storedStamp = getStamp(stored.record, group);
    const incomingStamp = getStamp(incoming.record, group);
    const isIncomingWinner = winner === 'incoming';
    const origin = stored.origins[group] ?? stored.origins[CREATION];

    // After a lost response, a device meets its own earlier push.
    const isOwnValue = origin?.deviceId === sender.deviceId;
    if (isOwnValue && (isIncomingWinner || incomingStamp <= storedStamp)) return false;

    // Every edit starts from the values of creation. Only the company is typed in twice.
    const lostStamp = isIncomingWinner ? storedStamp : incomingStamp;
    if (lostStamp === 0 && storedStamp !== incomingStamp && collection !== 'company') return false;

    if (replacedValues === null) return true;
    if (group in replacedValues) {
      return (
        !isIncomingWinner || !isDeepEqual(storedValues.get(group) ?? null, replacedValues[group])
      );
    }
    if (sender.restoredAfterMs !== null) {
      const isLostToLock = !isIncomingWinner && incomingStamp > storedStamp;
      return isLostToLock || (origin?.timeMs ?? 0) > sender.restoredAfterMs;
    }
    // The sender did not change this group, so it wins only by a lock.
    return isIncomingWinner;
  });
}

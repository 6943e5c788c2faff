import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useRecord } from '../../data/store/use-record';
import { NotFoundScreen } from './not-found-screen';

interface RouteRecordProps<Name extends CollectionName> {
  collection: Name;
  children: (record: RecordOf<Name>) => ReactNode;
}

/** Renders `children` with the live record that the route's `id` parameter names. */
export function RouteRecord<Name extends CollectionName>({
  collection,
  children,
}: RouteRecordProps<Name>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord(collection, id);
  if (record === undefined) return null;
  return record === null ? <NotFoundScreen /> : <Fragment key={id}>{children(record)}</Fragment>;
}

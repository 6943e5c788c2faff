import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { listRecordNotices } from '../../data/notices/list-record-notices';
import { useQuery } from '../../data/store/use-query';
import { Banner } from '../../ui/banner';
import { useLocalization } from '../../ui/localization';
import { describeNotice } from './describe-notice';

function NoticeBanner({ recordId }: { recordId: string }): ReactNode {
  const localization = useLocalization();
  const [notice] = useQuery(listRecordNotices, recordId) ?? [];
  if (!notice) return null;
  return (
    <Banner
      tone={notice.type === 'rejected' ? 'danger' : 'warning'}
      message={describeNotice(notice, localization)}
      action={{ label: localization.t('notices.show'), href: `/notices?record=${recordId}` }}
    />
  );
}

/** Shows the latest notice of the record whose `id` is in the route. */
export function RecordNoticeBanner(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <NoticeBanner recordId={id} /> : null;
}

import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import pg from 'pg';
import {
  getAccountRow,
  serializeResponse,
  serializeResponseStart,
  type ResponseHead,
} from './sync-response';

/** Joining and encoding a whole page at once takes longer than PostgreSQL needs to read it. */
const RECORDS_PER_CHUNK = 32;

interface PageHead extends ResponseHead {
  revision: number;
  hasMore: boolean;
}

/** One row has the head, and each other row has a record. */
type PageRow = { head: PageHead; recordJson: null } | { head: null; recordJson: string };

function serializePageStart({ revision, hasMore }: PageHead): string {
  return `{"revision":${revision},"hasMore":${hasMore},"records":[`;
}

async function forEachRow(
  pool: pg.Pool,
  config: pg.QueryConfig,
  onRow: (row: PageRow) => void,
): Promise<void> {
  const client = await pool.connect();
  try {
    await once(client.query(new pg.Query<PageRow>(config)).on('row', onRow), 'end');
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/**
 * Returns the rows of `query` as the JSON text of a `SyncResponse<PullPage>`. A long page is sent
 * while PostgreSQL still reads it. The stream buffers, so a slow reader holds no connection.
 */
export function streamPage(pool: pg.Pool, query: pg.QueryConfig): Promise<Readable | string> {
  return new Promise((resolve, reject) => {
    const heads: PageHead[] = [];
    const recordTexts: string[] = [];
    let stream: PassThrough | undefined;

    function writeChunk(head: PageHead): void {
      if (!stream) {
        stream = new PassThrough();
        stream.write(serializeResponseStart(head) + serializePageStart(head));
        resolve(stream);
      }
      stream.write(`${recordTexts.splice(0).join()},`);
    }

    function addRow(row: PageRow): void {
      if (row.head) return void heads.push(row.head);
      if (heads[0]?.isMarkKnown && recordTexts.length >= RECORDS_PER_CHUNK) writeChunk(heads[0]);
      recordTexts.push(row.recordJson);
    }

    function endResponse(): void {
      const head = getAccountRow(heads);
      const pageEnd = `${recordTexts.join()}]}`;
      if (stream) stream.end(`${pageEnd}}`);
      else resolve(serializeResponse(head, serializePageStart(head) + pageEnd));
    }

    forEachRow(pool, query, addRow)
      .then(endResponse)
      .catch((error) => (stream ? stream.destroy(error) : reject(error)));
  });
}

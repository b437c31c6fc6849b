import { type IdeaPage, type IdeaPageQuery, MAX_DOCUMENT_BYTES } from '../../common/api/ideas';
import type { CollectionKey, IdeaRepository } from '../Repositories';

/** A page ends with the idea that reaches this size. */
const TARGET_PAGE_BYTES = MAX_DOCUMENT_BYTES;

export async function readIdeaPage(
  ideas: IdeaRepository,
  key: CollectionKey,
  { cursor, limit }: IdeaPageQuery,
): Promise<IdeaPage> {
  const summaries = await ideas.listSummaries(key);
  const remaining = summaries.filter(({ id }) => cursor === undefined || id < cursor);

  const pageIds: string[] = [];
  let pageBytes = 0;
  for (const { id, byteCount } of remaining) {
    pageIds.push(id);
    pageBytes += byteCount;
    if (pageIds.length === limit || pageBytes >= TARGET_PAGE_BYTES) break;
  }

  const records = await ideas.listByIds(key, pageIds);
  return {
    ideas: records.map(({ json }) => JSON.parse(json)),
    nextCursor: pageIds.length < remaining.length ? pageIds.at(-1)! : null,
  };
}

import { range, sumBy } from "es-toolkit/math";
import { ProviderFailure } from "./failure";

/** If the provider shrank its pages this far, one list would cost a fifth of the day's quota. */
const MAX_PAGES = 200;

type Counted = { totalCount: number; rowCount: number };

/** Every page of a list, all but the first call in parallel. Fails if they hold fewer rows than were promised. */
export async function allPages<Page extends Counted>(
  { pageSize, countsFirst }: { pageSize: number; countsFirst: boolean },
  getPage: (pageNo: number, size: number) => Promise<Page>,
): Promise<Page[]> {
  const opening = await getPage(1, countsFirst ? 1 : pageSize);
  const isWhole = (pages: Page[]) => sumBy(pages, ({ rowCount }) => rowCount) >= opening.totalCount;

  function pagesFrom(pageNo: number, size: number): Promise<Page[]> {
    const last = Math.ceil(opening.totalCount / size);
    if (last > MAX_PAGES) throw new ProviderFailure("pages-too-small", "person");
    return Promise.all(range(pageNo, last + 1).map((each) => getPage(each, size)));
  }

  const asAsked = countsFirst ? await pagesFrom(1, pageSize) : [opening];
  if (isWhole(asAsked)) return asAsked;

  // The provider may return fewer rows than were asked for, so the first page sets the size of the rest.
  const [first] = asAsked;
  const asReturned = first?.rowCount ? [first, ...(await pagesFrom(2, first.rowCount))] : [];
  if (!isWhole(asReturned)) throw new ProviderFailure("incomplete", "later");
  return asReturned;
}

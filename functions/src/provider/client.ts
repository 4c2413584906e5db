import { memoize } from "es-toolkit/function";
import { isNotNil } from "es-toolkit/predicate";
import type { Logger } from "../logger";
import { isRow, type Row } from "../rows/fields";
import { createCaller, type Connection } from "./caller";
import { ProviderFailure } from "./failure";
import { OPERATIONS, type Filter, type OperationName } from "./operations";
import { allPages } from "./paging";

export type ListQuery<Item> = {
  operation: OperationName;
  /** Each is asked for, and the answers are joined. */
  filters?: Filter[];
  /** Null leaves out that row alone. */
  read: (row: Row) => Item | null;
  /** Most lists cannot truly be empty, and the provider answers some mistakes with no rows and no error. */
  mayBeEmpty?: boolean;
};

export type ProviderClient = ReturnType<typeof createProviderClient>;

export function createProviderClient(connection: Connection, logger: Logger) {
  const callerOf = memoize((operation: OperationName) => createCaller(connection, operation));

  async function readAllPages<Item>({ operation, read }: ListQuery<Item>, filter: Filter): Promise<Item[]> {
    // Rows are read as their page arrives, so that the raw pages are never all held at once.
    async function page(pageNo: number, size: number) {
      const { items, totalCount } = await callerOf(operation)({ ...filter, pageNo: `${pageNo}`, numOfRows: `${size}` });
      return { totalCount, rowCount: items.length, kept: items.filter(isRow).map(read).filter(isNotNil) };
    }

    const { pageSize, countsFirst } = OPERATIONS[operation];
    // One department's hospitals fit on a page.
    const pages = await allPages({ pageSize, countsFirst: countsFirst && !filter.QD }, page);
    return pages.flatMap(({ kept }) => kept);
  }

  /** The whole list or a failure, never a part of it. */
  return async function readList<Item>(query: ListQuery<Item>): Promise<Item[]> {
    const { operation, filters = [{}], mayBeEmpty = false } = query;
    try {
      const items = (await Promise.all(filters.map((filter) => readAllPages(query, filter)))).flat();
      if (items.length === 0 && !mayBeEmpty) throw new ProviderFailure("empty", "later");
      return items;
    } catch (error) {
      const failure = error instanceof ProviderFailure ? error : new ProviderFailure("unexpected", "person");
      const level = failure.remedy === "person" || failure.remedy === "quota" ? "error" : "warn";
      logger[level]("A provider list failed to load", { operation, code: failure.code });
      throw failure;
    }
  };
}

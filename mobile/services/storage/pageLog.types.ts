export interface LoggedPage {
  position: number;
  text: string;
}

/**
 * The cache on disk: feed pages in the order that they came, each with its cursor, so rows and cursor commit together.
 * Positions only grow. Each write names the position that its writer takes for the last, and fails if it is not.
 */
export interface PageLog {
  readAfter(position: number, limit: number): Promise<LoggedPage[]>;
  /** With `replace`, the same commit drops all earlier pages. False when another tab wrote first. */
  append(last: number, texts: string[], replace: boolean): Promise<boolean>;
  /** A small extract that paints Today before the pages are read. */
  readFirstScreen(): Promise<string | undefined>;
  writeFirstScreen(text: string): Promise<void>;
  clear(): Promise<void>;
}

export type OpenPageLog = (name: string) => Promise<PageLog>;

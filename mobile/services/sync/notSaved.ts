import { Observable } from '../observable';
import type { Shelf } from '../storage/shelf';
import type { QueuedCommand, RefusedCommand } from './queue';

const TYPED_ARGUMENTS = new Set(
  'title description blockedReason checklist text texts items value body name fileName topic message'.split(' '),
);

/** What the user typed into a command. */
export function typedTextOf({ args }: QueuedCommand): string {
  const values: object = { ...args, ...('changes' in args && args.changes) };
  return Object.entries(values)
    .flatMap(([key, value]: [string, unknown]) => (TYPED_ARGUMENTS.has(key) && value ? value : []))
    .join('\n');
}

/** Refused text and files, kept until their owner discards them. */
export class NotSaved extends Observable<readonly RefusedCommand[]> {
  constructor(private readonly shelf: Shelf<RefusedCommand>) {
    super([]);
  }

  async load(): Promise<void> {
    this.set((await this.shelf.read()).sort((a, b) => a.command.order - b.command.order));
  }

  async keep(refused: RefusedCommand): Promise<void> {
    if (!typedTextOf(refused.command)) return;
    this.set([...this.without(refused.command.id), refused]);
    await this.shelf.put(refused.command.id, refused);
  }

  async discard(commandId: string): Promise<void> {
    this.set(this.without(commandId));
    await this.shelf.remove([commandId]);
  }

  private without(commandId: string): RefusedCommand[] {
    return this.get().filter(({ command }) => command.id !== commandId);
  }
}

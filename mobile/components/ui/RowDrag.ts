import type { FlashListRef } from '@shopify/flash-list';
import { Animated } from 'react-native';
import { haptics } from '@/services/haptics';
import { Observable } from '@/services/observable';

export interface Lift {
  from: number;
  to: number;
  height: number;
}

type List = Pick<
  FlashListRef<unknown>,
  'getLayout' | 'getFirstItemOffset' | 'getWindowSize' | 'getAbsoluteLastScrollOffset' | 'scrollToOffset'
>;

const EDGE = 72;
const MAX_SCROLL_PER_FRAME = 18;

/** How far the row at `index` steps aside for the lifted one. */
export function shiftOf(index: number, lift: Lift | null): number {
  if (!lift) return 0;
  if (index > lift.from && index <= lift.to) return -lift.height;
  if (index < lift.from && index >= lift.to) return lift.height;
  return 0;
}

/** Follows one drag through a FlashList. It lives outside React, so rows redraw only when the landing place changes. */
export class RowDrag {
  readonly lift = new Observable<Lift | null>(null);
  /** The lifted row's top edge within the list's frame. */
  readonly top = new Animated.Value(0);

  private list: List | null = null;
  private startTop = 0;
  private travelled = 0;
  private frame = 0;

  readonly attach = (list: List | null) => {
    this.list = list;
  };

  start(index: number): void {
    const layout = this.list?.getLayout(index);
    if (!this.list || !layout || this.lift.get()) return;
    this.startTop = layout.y + this.list.getFirstItemOffset() - this.list.getAbsoluteLastScrollOffset();
    this.move(0);
    this.lift.set({ from: index, to: index, height: layout.height });
    haptics.light();
    this.frame = requestAnimationFrame(this.onFrame);
  }

  move(travelled: number): void {
    this.travelled = travelled;
    this.top.setValue(this.startTop + travelled);
    this.findLanding();
  }

  /** Ends the drag, and returns where the row was let go. */
  finish(): Lift | null {
    cancelAnimationFrame(this.frame);
    const lift = this.lift.get();
    this.lift.set(null);
    return lift;
  }

  private readonly onFrame = () => {
    this.scrollNearEdge();
    this.findLanding();
    this.frame = requestAnimationFrame(this.onFrame);
  };

  private scrollNearEdge(): void {
    const lift = this.lift.get();
    if (!this.list || !lift) return;
    const top = this.startTop + this.travelled;
    // Only towards the edge that the finger is heading for, so that lifting a row near an edge does not scroll.
    const intoTop = this.travelled < 0 ? Math.max(EDGE - top, 0) : 0;
    const intoBottom =
      this.travelled > 0 ? Math.max(top + lift.height + EDGE - this.list.getWindowSize().height, 0) : 0;
    const speed = Math.min(Math.max((intoBottom - intoTop) / EDGE, -1), 1) * MAX_SCROLL_PER_FRAME;
    if (speed === 0) return;
    this.list.scrollToOffset({ offset: Math.max(this.list.getAbsoluteLastScrollOffset() + speed, 0), animated: false });
  }

  private findLanding(): void {
    const { list } = this;
    const lift = this.lift.get();
    if (!list || !lift) return;
    const top = this.startTop + this.travelled + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const middleOf = (index: number) => {
      const layout = index >= 0 ? list.getLayout(index) : undefined;
      return layout ? layout.y + layout.height / 2 : NaN;
    };
    // The lifted row passes another once its leading edge crosses that row's middle.
    let to = lift.from;
    while (top + lift.height > middleOf(to + 1)) to++;
    if (to === lift.from) while (top < middleOf(to - 1)) to--;
    if (to === lift.to) return;
    this.lift.set({ ...lift, to });
    haptics.light();
  }
}

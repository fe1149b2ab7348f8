/** Things sorted down the page, so that looking for neighbours costs the same on a long page as on a short one. */
export class Rows<T extends { y: number }> {
  readonly all: T[];

  constructor(things: readonly T[]) {
    this.all = things.toSorted((a, b) => a.y - b.y);
  }

  private firstFrom(y: number): number {
    let [low, high] = [0, this.all.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.all[middle].y < y) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  between(top: number, bottom: number): T[] {
    return this.all.slice(this.firstFrom(top), this.firstFrom(bottom));
  }

  around(y: number, reach: number): T[] {
    return this.between(y - reach, y + reach);
  }

  /** Up to `count` things on each side of `y`. */
  nearest(y: number, count: number): T[] {
    const index = this.firstFrom(y);
    return this.all.slice(Math.max(0, index - count), index + count);
  }
}

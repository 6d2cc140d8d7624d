import { createHash } from 'node:crypto';

/** A repeatable sequence. Each borrower has one, so the order of concurrent requests changes no draw. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** From `min` to `max`, inclusive. */
  drawInteger(min: number, max: number) {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  drawChance(probabilityPct: number) {
    return this.drawInteger(1, 100) <= probabilityPct;
  }

  drawItem<const Item>(items: readonly Item[]) {
    return items[this.drawInteger(0, items.length - 1)];
  }
}

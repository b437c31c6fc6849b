/** Holds the `capacity` distinct words of lowest cost. Equal costs keep their insertion order. */
export class Ranking {
  private readonly words: string[] = [];
  private readonly costs: number[] = [];

  constructor(
    private readonly capacity: number,
    private readonly maxCost: number,
  ) {}

  /** A word enters the ranking only if its cost is below this. */
  get costLimit(): number {
    return this.costs[this.capacity - 1] ?? this.maxCost;
  }

  addWord(word: string, cost: number): void {
    if (cost >= this.costLimit) return;
    const previousIndex = this.words.indexOf(word);
    if (previousIndex >= 0 && this.costs[previousIndex]! <= cost) return;

    const removedIndex = previousIndex >= 0 ? previousIndex : this.capacity - 1;
    this.words.splice(removedIndex, 1);
    this.costs.splice(removedIndex, 1);

    let index = this.costs.length;
    while (index > 0 && this.costs[index - 1]! > cost) index--;
    this.words.splice(index, 0, word);
    this.costs.splice(index, 0, cost);
  }

  getWords(): string[] {
    return [...this.words];
  }
}

/** Union-find over integers. Each integer starts in a set of its own. */
export class DisjointSets {
  private readonly parentByMember = new Map<number, number>();

  findRoot(member: number): number {
    const parent = this.parentByMember.get(member);
    if (parent === undefined) return member;
    const root = this.findRoot(parent);
    this.parentByMember.set(member, root);
    return root;
  }

  /** Merges the two sets under the root of `first`. Returns false when they were already one. */
  mergeSets(first: number, second: number): boolean {
    const firstRoot = this.findRoot(first);
    const secondRoot = this.findRoot(second);
    if (firstRoot === secondRoot) return false;
    this.parentByMember.set(secondRoot, firstRoot);
    return true;
  }
}

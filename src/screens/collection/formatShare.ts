/** Rounds to a whole percentage, except that a driven stretch never reads as 0%. */
export function formatShare(share: number): string {
  const percent = Math.round(share * 100);
  return share > 0 && percent === 0 ? '<1%' : `${percent}%`;
}

/** The length of `text` as the server counts it: in Unicode code points, without surrounding white space. */
export function getTrimmedLength(text: string): number {
  return [...text.trim()].length;
}

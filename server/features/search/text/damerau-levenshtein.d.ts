declare module 'damerau-levenshtein' {
  export default function editDistance(one: string, other: string): { steps: number };
}

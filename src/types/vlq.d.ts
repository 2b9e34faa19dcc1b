// The package ships these declarations, but its "exports" map does not point to them.
declare module 'vlq' {
  export function encode(values: number[]): string;
  export function decode(text: string): number[];
}

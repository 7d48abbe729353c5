// The published types lack these options.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: { keepFeatures: string[]; dropTables: string[]; noHinting: boolean },
  ): Promise<Buffer>;
}

declare module 'subset-font' {
  interface Options {
    targetFormat: 'sfnt';
    keepFeatures: string[];
    noHinting: boolean;
  }
  export default function subsetFont(font: Buffer, characters: string, options: Options): Promise<Buffer>;
}

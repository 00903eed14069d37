// Metro resolves a font file to an asset reference, which expo-font accepts.
declare module "*.ttf" {
  const assetReference: number;
  export default assetReference;
}

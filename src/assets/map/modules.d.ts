// Metro resolves these files to asset references, which `Asset.fromModule` accepts.
declare module "*.mbtiles" {
  const assetReference: number;
  export default assetReference;
}

declare module "*.zip" {
  const assetReference: number;
  export default assetReference;
}

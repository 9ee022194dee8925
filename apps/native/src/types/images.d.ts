// Metro gives an asset's id, which fiber's patched loaders take wherever three expects a URL.
declare module "*.jpg" {
  const asset: string;
  export default asset;
}

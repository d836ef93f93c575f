/** Stands in for every `.svg` import under Jest, which has no SVG transformer. */
export default function SvgAssetStub(): null {
  return null;
}

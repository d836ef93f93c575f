declare module '*.svg' {
  const component: import('react').FC<import('react-native-svg').SvgProps>;
  export default component;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.mp3' {
  const assetId: number;
  export default assetId;
}

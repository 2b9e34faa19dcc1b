// The importer's output is git-ignored, so the type check cannot rely on the files themselves.

declare module '*/generated/roadNetwork.json' {
  const data: import('../domain/roads/types').RoadNetworkData;
  export default data;
}

declare module '*/generated/previewNetwork.json' {
  const data: import('../domain/roads/types').RoadNetworkData;
  export default data;
}

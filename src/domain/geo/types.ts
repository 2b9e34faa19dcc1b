export interface Coordinate {
  lat: number;
  lng: number;
}

/** A GeoJSON position. */
export type Position = readonly [lng: number, lat: number];

export type Line = readonly Position[];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function toPosition({ lat, lng }: Coordinate): Position {
  return [lng, lat];
}

export function toCoordinate(position: Position): Coordinate {
  return { lat: position[1], lng: position[0] };
}

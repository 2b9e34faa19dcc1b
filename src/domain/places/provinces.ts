import { doBoundsIntersect } from '../geo/bounds';
import type { Bounds } from '../geo/types';

/** By `lDongRegnCd`: the part of each province within about 3 km of a national road. */
const PROVINCE_BOUNDS: Record<string, Bounds> = {
  '11': { west: 126.76, south: 37.43, east: 127.19, north: 37.71 }, // Seoul
  '12': { west: 125.89, south: 34.27, east: 127.81, north: 35.49 }, // Jeonnam-Gwangju
  '26': { west: 128.79, south: 35.06, east: 129.31, north: 35.39 }, // Busan
  '27': { west: 128.38, south: 35.62, east: 128.91, north: 36.33 }, // Daegu
  '28': { west: 126.32, south: 37.34, east: 126.8, north: 37.82 }, // Incheon
  '30': { west: 127.24, south: 36.19, east: 127.53, north: 36.5 }, // Daejeon
  '31': { west: 128.97, south: 35.32, east: 129.47, north: 35.73 }, // Ulsan
  '36110': { west: 127.12, south: 36.4, east: 127.41, north: 36.74 }, // Sejong
  '41': { west: 126.51, south: 36.89, east: 127.85, north: 38.25 }, // Gyeonggi
  '43': { west: 127.27, south: 36.01, east: 128.48, north: 37.26 }, // Chungbuk
  '44': { west: 126.11, south: 35.97, east: 127.64, north: 37.05 }, // Chungnam
  '47': { west: 127.79, south: 35.56, east: 129.57, north: 37.15 }, // Gyeongbuk
  '48': { west: 127.61, south: 34.68, east: 129.22, north: 35.92 }, // Gyeongnam
  '51': { west: 127.11, south: 37.06, east: 129.37, north: 38.62 }, // Gangwon
  '52': { west: 126.36, south: 35.29, east: 127.92, north: 36.16 }, // Jeonbuk
};

/** Returns the code of each province that can have a roadside place within `bounds`. */
export function findProvinceCodes(bounds: Bounds): string[] {
  return Object.entries(PROVINCE_BOUNDS)
    .filter(([, provinceBounds]) => doBoundsIntersect(provinceBounds, bounds))
    .map(([provinceCode]) => provinceCode);
}

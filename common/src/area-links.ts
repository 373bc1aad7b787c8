// Links to an area. One carries the area's code, and nothing about who shared it.
import { parseAreaCode, type Area } from './ranges';

export function areaPath(code: string): string {
  return `/area/${code}`;
}

/** Reads any address that ends in an area's path. Messengers like to append a query of their own. */
export function parseAreaLink(link: string): Area | null {
  const code = /\/area\/(\w+)\/?(?:[?#]\S*)?$/.exec(link.trim())?.[1];
  return code === undefined ? null : parseAreaCode(code);
}

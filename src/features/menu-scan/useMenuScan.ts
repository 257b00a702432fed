import { useEffect, useRef, useState } from 'react';
import { getErrorCode, type ErrorCode } from '../../api/errors';
import { scanMenu, type MenuLine } from '../../api/menuScans';
import { useServices } from '../../context/ServicesContext';
import type { RestaurantChoice } from '../../offline/queueTypes';
import type { LocalPhoto } from '../../services';

/** The server's 45 s timeout, plus time for the upload. */
export const SCAN_TIMEOUT_MS = 90_000;
export const TIMEOUT_CODE = 'menu_scan_timeout';
export const NO_LINES_CODE = 'no_lines';

export type ScanErrorCode =
  ErrorCode | typeof NO_LINES_CODE | typeof TIMEOUT_CODE;

interface ScanInput {
  photo: LocalPhoto;
  restaurant: RestaurantChoice;
}

type ScanResult =
  | { status: 'read'; lines: MenuLine[] }
  | { status: 'failed'; errorCode: ScanErrorCode };

export type MenuScan = ScanInput & ({ status: 'reading' } | ScanResult);

/** The current scan, or null before the first and after `resetScan`, which also cancels one. */
export function useMenuScan() {
  const { fileStore } = useServices();
  const [scan, setScan] = useState<MenuScan | null>(null);
  const activeRequest = useRef<AbortController | null>(null);

  useEffect(() => () => activeRequest.current?.abort(), []);

  async function requestLines(
    { photo, restaurant }: ScanInput,
    signal: AbortSignal,
  ): Promise<ScanResult> {
    try {
      const lines = await scanMenu(fileStore, {
        photo,
        cityId: restaurant.city.id,
        signal,
      });
      return lines.length > 0
        ? { status: 'read', lines }
        : { status: 'failed', errorCode: NO_LINES_CODE };
    } catch (error) {
      return { status: 'failed', errorCode: getErrorCode(error) };
    }
  }

  async function startScan({ photo, restaurant }: ScanInput) {
    activeRequest.current?.abort();
    const request = new AbortController();
    activeRequest.current = request;
    setScan({ photo, restaurant, status: 'reading' });

    const timer = setTimeout(() => {
      request.abort();
      setScan({ photo, restaurant, status: 'failed', errorCode: TIMEOUT_CODE });
    }, SCAN_TIMEOUT_MS);
    request.signal.addEventListener('abort', () => clearTimeout(timer));
    const result = await requestLines({ photo, restaurant }, request.signal);
    clearTimeout(timer);
    if (!request.signal.aborted) {
      setScan({ photo, restaurant, ...result });
    }
  }

  function resetScan() {
    activeRequest.current?.abort();
    setScan(null);
  }

  return { scan, startScan, resetScan };
}

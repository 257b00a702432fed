import type { ComponentProps } from 'react';
import type { MenuLine } from '../api/menuScans';
import type { Meal } from '../api/types';
import { MenuScanScreen } from '../features/menu-scan/MenuScanScreen';
import type { TestServices } from './createTestServices';
import { createCity, createRestaurantCard } from './factories/nearby';
import { EXISTING_RESTAURANT } from './factories/queue';
import { createCurrentUser } from './factories/users';
import type { MockRoutes } from './mockApi';
import { pressButton } from './pressButton';
import { renderWithProviders } from './renderWithProviders';

export const SCAN_ROUTE = 'POST /menu-scans';
export const SAVE_ROUTE = 'POST /price-reports/batch';

interface MenuScanOptions {
  /** The API's response to the scan. */
  scan?: MockRoutes[string];
  /** The dishes that the restaurant already lists. */
  meals?: Meal[];
  params?: ComponentProps<typeof MenuScanScreen>['route']['params'];
  services?: TestServices;
}

export function createMenuLine(overrides: Partial<MenuLine> = {}): MenuLine {
  return {
    dish: 'Migas plate',
    price: '7.25',
    section: null,
    isSideOrDrink: false,
    isVegetarian: false,
    isLowConfidence: false,
    isOutlier: false,
    ...overrides,
  };
}

export function renderMenuScan({
  scan = { lines: [] },
  meals = [],
  params = { restaurant: EXISTING_RESTAURANT },
  services,
}: MenuScanOptions = {}) {
  const { id } = EXISTING_RESTAURANT;
  return renderWithProviders(<MenuScanScreen route={{ params }} />, {
    user: createCurrentUser(),
    city: createCity(),
    services,
    api: {
      'GET /restaurants': { items: [] },
      [`GET /restaurants/${id}`]: {
        ...createRestaurantCard({ id }),
        city: createCity(),
        meals,
      },
      [SCAN_ROUTE]: scan,
      [SAVE_ROUTE]: { items: [], heatEarned: 1 },
    },
  });
}

export function takePhoto(): Promise<void> {
  return pressButton('Take photo');
}

/** The rotated rectangle of an image that holds an item. Its center is measured from the image's, and lengths are fractions of the image's longer side. */
export interface ItemBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** Clockwise, in degrees. */
  angle: number;
}

export interface ItemPrice {
  /** A decimal with the currency's number of digits. */
  amount: string;
  /** The size or variant that the price is for, as printed. */
  size?: string;
}

/** One entry of a menu, as every reader returns it. */
export interface MenuItem {
  /** As printed, without its item number. */
  name: string;
  section: string | null;
  description?: string;
  /** The title of the page or file, for a restaurant with several menus: "Lunch". */
  menuTitle?: string;
  /** The page that it was read from. */
  sourceUrl?: string;
  /** Set by a spreadsheet that has a restaurant column. */
  restaurantName?: string;
  /** Set by a source that marks it apart from the name, such as a spreadsheet's column. */
  isVegetarian?: boolean;
  prices: ItemPrice[];
  isLowConfidence: boolean;
  box?: ItemBox;
}

/** One dish at one price, under a name that is unique in its menu. */
export interface MenuLine {
  dish: string;
  price: string;
  section: string | null;
  isSideOrDrink: boolean;
  isVegetarian: boolean;
  isLowConfidence: boolean;
  isOutlier: boolean;
  sourceUrl?: string;
  box?: ItemBox;
}

/** The fields of a `City` that reading depends on. */
export interface MenuLocale {
  countryCode: string;
  currency: string;
  currencyDigits: number;
  maxPrice: string;
  referencePrice?: string | null;
}

import { parse } from 'tldts';

/** Social networks, directories, ordering services, site builders and hotel groups, by domain without its suffix. */
const PLATFORM_NAMES = new Set(
  `facebook fb instagram twitter x tiktok youtube linktr bit goo g google wa whatsapp t vk line naver kakao dianping
  tripadvisor yelp foursquare opentable resy exploretock thefork lafourchette tabelog gnavi hotpepper zomato zoma swiggy
  justdial doordash grubhub seamless ubereats postmates deliveroo just-eat justeat lieferando thuisbezorgd wolt glovoapp
  ifood rappi foodpanda grab talabat toasttab toast square squareup clover chownow menufy slicelife beyondmenu kwickmenu
  order heartland spoton popmenu allmenus menupages singleplatform business negocio eatbu wix wixsite weebly wordpress
  blogspot squarespace godaddysites jimdo jimdofree jimdosite webnode carrd canva ueniweb
  marriott hilton hyatt ihg accor ritzcarlton fourseasons radissonhotels tajhotels omnihotels`.split(
    /\s+/,
  ),
);

const LOCATOR_SUBDOMAIN =
  /^(?:locations?|locate|local|stores|restaurants|find|filialen|standorte|tiendas|lojas)$/;

/** A list of sites followed by one of them. `/location` alone is one restaurant's directions. */
const LOCATOR_PATH =
  /\/(?:(?:our-|all-|restaurant-|store-)?locations|stores|store-?(?:locator|finder)|find-a-\w+|filialen|standorte|sucursales|unidades|nos-restaurants|vestigingen|tenpo)\/[^/]|\/(?:location|store|restaurants?|shops?)\/(?:[^/]+\/)*\d+\/?$/i;

/** The registrable domain of `url`, unless it belongs to a platform that hosts unrelated restaurants. */
export function getOwnDomain(url: string | null | undefined): string | null {
  const { domain, domainWithoutSuffix } = parse(url ?? '');
  return PLATFORM_NAMES.has(domainWithoutSuffix ?? '') ? null : domain;
}

/** Whether `url` is one site's page in the store locator of its own domain. */
export function isStoreLocatorUrl(url: string | null | undefined): boolean {
  if (!url || !getOwnDomain(url)) {
    return false;
  }
  return (
    LOCATOR_SUBDOMAIN.test(parse(url).subdomain ?? '') ||
    LOCATOR_PATH.test(new URL(url).pathname)
  );
}

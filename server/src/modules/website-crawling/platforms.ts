const SOCIAL_NETWORKS = `
  facebook.com fb.com fb.me instagram.com twitter.com x.com tiktok.com youtube.com youtu.be linkedin.com pinterest.com
  snapchat.com threads.net vk.com wa.me whatsapp.com t.me linktr.ee yelp.* tripadvisor.* foursquare.com
  maps.google.* maps.app.goo.gl g.page g.co
`;
/** Their prices include commission, and their terms forbid crawling. */
const DELIVERY_PLATFORMS = `
  doordash.com order.online ubereats.com order.store grubhub.com seamless.com postmates.com trycaviar.com slicelife.com
  ezcater.com deliveroo.* just-eat.* justeat.* lieferando.* thuisbezorgd.nl takeaway.com menulog.* skipthedishes.com
  wolt.com glovoapp.com bolt.eu foodora.* foodpanda.* zomato.com swiggy.com magicpin.in talabat.com grab.com
  gofood.co.id ifood.com.br rappi.* pedidosya.* didi-food.com
`;

/** Matches the domains of `list` and their subdomains. `*` stands for any country's ending. */
function createHostPattern(list: string): RegExp {
  const domains = list
    .trim()
    .split(/\s+/)
    .map(domain =>
      domain.replaceAll('.', '\\.').replace('*', '(com?\\.)?[a-z]{2,3}'),
    );
  return new RegExp(`(^|\\.)(${domains.join('|')})\\.?$`);
}

const SOCIAL_NETWORK_PATTERN = createHostPattern(SOCIAL_NETWORKS);
const DELIVERY_PLATFORM_PATTERN = createHostPattern(DELIVERY_PLATFORMS);

/** Returns what `url`'s host is if it is not a restaurant's own website. */
export function findPlatformKind({ hostname }: URL) {
  if (SOCIAL_NETWORK_PATTERN.test(hostname)) return 'social network';
  return DELIVERY_PLATFORM_PATTERN.test(hostname)
    ? 'delivery platform'
    : undefined;
}

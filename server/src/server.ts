import { createAuthenticator, registerAccounts } from './features/accounts';
import {
  alertCardLots,
  alertListingPublished,
  alertOrderUpdate,
  alertOutbid,
  alertShowStarted,
  alertWinDeclined,
  registerAlerts,
} from './features/alerts';
import { createBidQueue, registerAuctionCloser, type BidHooks } from './features/auctions';
import {
  describeLotOrSpotForSale,
  publishShowBreaks,
  registerBreaks,
  releaseUnsoldLots,
  releaseUnsoldSpot,
  syncSpotWithOrder,
} from './features/breaks';
import { registerChat } from './features/chat';
import { registerCollection } from './features/collection';
import { drawOpenGiveaway, registerGiveaways } from './features/giveaways';
import { registerOrders, type OnOrderStatusChanged } from './features/orders';
import { registerRefunds, removePaymentMethod } from './features/payments';
import { registerPhotos } from './features/photos';
import { registerPriceGuide } from './features/price-guide';
import { registerShows, type ShowHooks } from './features/shows';
import { findSpendingLimitRefusal, loadSpendingLimitCheck } from './features/spending-limits';
import { endSharingAndOffers, registerTrades } from './features/trades';
import { registerVip } from './features/vip';
import { registerAccountDeletion } from './flows/account-deletion';
import { registerSpotSales, spotSaleHandler } from './flows/breaks/spot-sales';
import { combineBidderChecks, loadCheckoutSetupCheck } from './flows/check-bidders';
import { registerCheckoutSetup } from './flows/checkout-setup';
import { registerEncoderSettings } from './flows/encoder-settings';
import {
  buyNowSaleHandler,
  describeListingForSale,
  endAuctionListing,
  registerMarketplace,
  syncListingPrice,
} from './flows/marketplace';
import { loadModerationCheck, registerModeration } from './flows/moderation';
import { registerProfiles } from './flows/profiles';
import { recordCardSale } from './flows/record-card-sale';
import { registerRoom } from './flows/room';
import {
  createAuctionSaleHandler,
  createSaleToLeader,
  type AuctionSaleHooks,
} from './flows/settlement/auction-sales';
import { createSettlement } from './flows/settlement/settlement';
import { registerShowBuying } from './flows/show-buying';
import { registerWebPages } from './flows/web-pages';
import type { AppleServices } from './outside/apple';
import type { Mailer } from './outside/mailer';
import type { Notifier } from './outside/notifier';
import type { PaymentGateway } from './outside/payment-gateway';
import type { PhotoStore } from './outside/photo-store';
import type { StreamProvider } from './outside/stream-provider';
import type { TaxService } from './outside/tax-service';
import { combineCallbacks } from './platform/callbacks';
import { migrateDatabase } from './platform/database/migrate';
import { serveMetrics } from './platform/metrics';
import { closeStorage, createPlatform, openStorage, type Platform } from './platform/platform';
import type { Settings } from './platform/settings';

/** Everything that the server reaches besides PostgreSQL. Each entry point hands in its own. */
export interface Outside {
  /** Null when the operator has not configured Apple's services. */
  apple: AppleServices | null;
  gateway: PaymentGateway;
  mailer: Mailer;
  notifier: Notifier;
  photoStore: PhotoStore;
  streamProvider: StreamProvider;
  taxService: TaxService;
}

export interface Server extends Platform {
  close: () => Promise<void>;
}

function wireFeatures(platform: Platform, outside: Outside): void {
  const { apple, gateway, mailer, notifier, photoStore, streamProvider, taxService } = outside;

  // What must follow from one feature's work in another. Each callback runs in the caller's transaction.
  const bidHooks: BidHooks = {
    loadBidderCheck: combineBidderChecks([
      // First, because it locks the accounts, and so waits for the removal of a card.
      loadModerationCheck,
      loadCheckoutSetupCheck,
      loadSpendingLimitCheck,
    ]),
    onPriceChanged: combineCallbacks([syncListingPrice, alertOutbid]),
  };
  const auctionSaleHooks: AuctionSaleHooks = {
    describeItem: (tx, auction) =>
      auction.kind === 'lot'
        ? describeLotOrSpotForSale(tx, auction.id)
        : describeListingForSale(tx, auction.id),
    onAuctionEnded: combineCallbacks([endAuctionListing, releaseUnsoldSpot]),
    onWinDeclined: combineCallbacks([alertWinDeclined]),
  };
  const onOrderStatusChanged: OnOrderStatusChanged = combineCallbacks([
    syncSpotWithOrder,
    recordCardSale,
    alertOrderUpdate,
  ]);
  const showHooks: ShowHooks = {
    onCardsOffered: alertCardLots,
    onShowStarted: combineCallbacks([alertShowStarted, publishShowBreaks]),
    onShowEnded: combineCallbacks([
      (tx, show) => drawOpenGiveaway(tx, onOrderStatusChanged, show),
      releaseUnsoldLots,
      publishShowBreaks,
    ]),
  };

  const placeBid = createBidQueue(platform.db, bidHooks);
  const settlement = createSettlement({
    ...platform,
    gateway,
    taxService,
    saleHandlers: {
      auction: createAuctionSaleHandler(auctionSaleHooks),
      buy_now: buyNowSaleHandler,
      spot: spotSaleHandler,
    },
    findChargeRefusal: findSpendingLimitRefusal,
    onOrderStatusChanged,
  });
  registerAuctionCloser({
    ...platform,
    async onBiddingClosed(tx, auction) {
      const sale = await createSaleToLeader(tx, auctionSaleHooks, auction);
      if (sale) await settlement.queueSale(tx, sale);
    },
  });

  registerAccountDeletion({ ...platform, photoStore, showHooks });
  registerAccounts({ ...platform, apple, mailer, onAccountClaimed: removePaymentMethod });
  registerAlerts({ ...platform, notifier });
  registerBreaks({ ...platform, onOrderStatusChanged });
  registerChat(platform);
  registerCheckoutSetup({ ...platform, gateway, taxService });
  registerCollection(platform);
  registerEncoderSettings({ ...platform, streamProvider });
  registerGiveaways({ ...platform, onOrderStatusChanged });
  registerMarketplace({
    ...platform,
    settlement,
    taxService,
    placeBid,
    onListingPublished: alertListingPublished,
  });
  registerModeration({
    ...platform,
    settlement,
    bidHooks,
    auctionSaleHooks,
    showHooks,
    onOrderStatusChanged,
  });
  registerOrders({ ...platform, onOrderStatusChanged, onCancellationChanged: alertOrderUpdate });
  registerPhotos({ ...platform, photoStore });
  registerPriceGuide(platform);
  registerProfiles(platform);
  registerRefunds({ ...platform, gateway });
  registerRoom(platform);
  registerShowBuying({ ...platform, taxService });
  registerShows({ ...platform, streamProvider, placeBid, bidHooks, showHooks });
  registerSpotSales({ ...platform, settlement, taxService });
  registerTrades(platform);
  registerVip({ ...platform, apple, onVipExpired: combineCallbacks([endSharingAndOffers]) });
}

/** Migrates the database, wires every feature and starts the background work. The caller makes `http` listen. */
export async function createServer(settings: Settings, outside: Outside): Promise<Server> {
  await migrateDatabase(settings.DATABASE_URL);
  const storage = await openStorage(settings);
  const authenticate = createAuthenticator(storage, settings.JWT_SECRET);
  const platform = await createPlatform(settings, storage, authenticate, outside.streamProvider.origins);
  await serveMetrics(platform);
  wireFeatures(platform, outside);
  await registerWebPages(platform);
  await platform.http.ready();
  platform.scheduler.start();

  return {
    ...platform,
    async close() {
      await platform.http.close();
      await platform.scheduler.stop();
      await closeStorage(storage);
    },
  };
}

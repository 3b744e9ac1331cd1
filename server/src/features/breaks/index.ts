export { publishShowBreaks } from './changes';
export { registerBreaks } from './register';
export { describeLotOrSpotForSale, releaseUnsoldLots, releaseUnsoldSpot } from './spot-lots';
export { syncSpotWithOrder } from './spot-owners';
export { getSpotOffer, lockSpot, updateSpot } from './spots';
export { anonymizeBreaks } from './user-records';

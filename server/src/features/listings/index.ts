export { removeListing } from './lifecycle';
export { getVisibleListingRow, lockListing, updateListing, type ListingRow } from './listing-state';
export { registerListings, type ListingDependencies } from './register';
export { removeListingRecords, removeUnusedSearchWords } from './user-records';

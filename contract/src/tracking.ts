import * as z from 'zod';

/** Each carrier's tracking page, to which the number is appended. */
const TRACKING_URL_PREFIXES = {
  USPS: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=',
  UPS: 'https://www.ups.com/track?tracknum=',
  FedEx: 'https://www.fedex.com/apps/fedextrack/?tracknumbers=',
  DHL: 'https://www.dhl.com/us-en/home/tracking.html?tracking-id=',
  Amazon: 'https://track.amazon.com/tracking/',
  'Canada Post': 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=',
  Canpar: 'https://www.canpar.com/en/tracking/delivery_options.htm?barcode=',
  DPD: 'https://tracking.dpd.de/status/en_US/parcel/',
  GOFO: 'https://www.gofo.com/us/track?searchID=',
  'Landmark Global': 'https://track.landmarkglobal.com/?search=',
  LaserShip: 'https://www.ontrac.com/tracking/?number=',
  'Old Dominion': 'https://www.odfl.com/us/en/tools/trace-track-ltl-freight.html?proNumbers=',
  OnTrac: 'https://www.ontrac.com/tracking/?number=',
  Purolator: 'https://www.purolator.com/en/shipping/tracker?pin=',
  'Royal Mail': 'https://www.royalmail.com/track-your-item#/tracking-results/',
  'Spee-Dee': 'https://speedeedelivery.com/track-a-shipment/?v=detail&barcode=',
  Yodel: 'https://www.yodel.co.uk/tracking/',
  YunExpress: 'https://www.yuntrack.com/parcelTracking?id=',
  Other: null,
};
export type Carrier = keyof typeof TRACKING_URL_PREFIXES;
export const CARRIERS = Object.keys(TRACKING_URL_PREFIXES) as Carrier[];
export const carrierSchema = z.enum(CARRIERS, 'Choose a carrier from the list, or Other.');

export function getTrackingUrl(carrier: string | null, tracking: string): string | null {
  const prefix = TRACKING_URL_PREFIXES[carrierSchema.catch('Other').parse(carrier)];
  return prefix && prefix + encodeURIComponent(tracking);
}

/** Removes the separators and invisible characters that come with a pasted number. */
function normalizeTrackingNumber(text: string): string {
  const compactText = text.replace(/[\s\p{Cf}]/gu, '').toUpperCase();
  // In a LaserShip number, the hyphen before the piece count is significant.
  return compactText.startsWith('1LS') ? compactText : compactText.replaceAll('-', '');
}

const INVALID_TRACKING_MESSAGE =
  'Enter the tracking number as it is on the label: 6 to 40 letters and digits.';

/** Checks only the general shape: carriers add formats, and an unknown one must not block a shipment. */
export const trackingNumberSchema = z
  .string('Enter the tracking number.')
  .max(200, INVALID_TRACKING_MESSAGE)
  .overwrite(normalizeTrackingNumber)
  .regex(/^(?=.*\d)[A-Z\d-]{6,40}$/, INVALID_TRACKING_MESSAGE);

export const trackingInputSchema = z.object({
  tracking: trackingNumberSchema,
  carrier: carrierSchema.nullish().describe('Detected from the number when left out.'),
});
export type TrackingInput = z.output<typeof trackingInputSchema>;
